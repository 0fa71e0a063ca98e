import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet, View } from 'react-native';
import { photoText } from '../../constants/text/photos';
import { colors, radii, sizes, space } from '../../constants/theme';
import { useUploadProgress, type UnsentPhoto } from '../../stores/unsentPhotos';
import { AppText } from '../AppText';

/** A tile cannot grow with the text on it. */
const LARGEST_TEXT_SCALE = 1.3;

interface UploadStatusProps {
  photo: UnsentPhoto;
}

/** Lies on a photo's tile while it waits, goes up, or has failed. */
export function UploadStatus({ photo }: UploadStatusProps) {
  const fraction = useUploadProgress(upload =>
    upload.file === photo.file ? upload.fraction : null,
  );
  if (photo.failure) {
    return (
      <View style={[styles.shade, styles.failed]}>
        <RotateCw size={sizes.icon} color={colors.red} />
        <AppText variant="label" maxFontSizeMultiplier={LARGEST_TEXT_SCALE}>
          {photoText.failed}
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.shade}>
      <AppText variant="monoSmall" maxFontSizeMultiplier={LARGEST_TEXT_SCALE}>
        {fraction === null ? photoText.waiting : photoText.percent(fraction)}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${(fraction ?? 0) * 100}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shade: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: space.xs,
    padding: space.row,
    borderRadius: radii.row,
    backgroundColor: colors.scrim,
  },
  failed: { borderWidth: sizes.hairline, borderColor: colors.red },
  track: {
    height: sizes.handleHeight,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.hairlineStrong,
  },
  bar: { flex: 1, backgroundColor: colors.accent },
});
