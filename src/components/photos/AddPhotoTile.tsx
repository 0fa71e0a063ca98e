import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { photoText } from '../../constants/text/photos';
import { colors, radii, sizes, space } from '../../constants/theme';
import { AppText } from '../AppText';
import { OptionSheet } from '../OptionSheet';
import { Touchable } from '../Touchable';

interface AddPhotoTileProps {
  /** How many more photos fit. */
  room: number;
  busy: boolean;
  disabled: boolean;
  onCamera: () => void;
  onLibrary: () => void;
}

export function AddPhotoTile({
  room,
  busy,
  disabled,
  onCamera,
  onLibrary,
}: AddPhotoTileProps) {
  const [choosing, setChoosing] = useState(false);
  const sources = [
    {
      value: 'camera',
      icon: Camera,
      label: photoText.fromCamera,
      detail: photoText.fromCameraDetail,
    },
    {
      value: 'library',
      icon: Images,
      label: photoText.fromLibrary,
      detail: photoText.fromLibraryDetail(room),
    },
  ];
  return (
    <>
      <Touchable
        aria-label={photoText.add}
        aria-busy={busy}
        disabled={disabled || busy}
        onPress={() => setChoosing(true)}
        style={styles.tile}
      >
        {busy ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : (
          <ImagePlus size={sizes.iconLarge} color={colors.accent} />
        )}
        <AppText variant="label" color="accent" style={styles.label}>
          {photoText.add}
        </AppText>
      </Touchable>
      <OptionSheet
        visible={choosing}
        title={photoText.add}
        options={sources}
        onSelect={source => (source === 'camera' ? onCamera() : onLibrary())}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radii.row,
    borderWidth: sizes.hairline,
    borderStyle: 'dashed',
    borderColor: colors.accentEdge,
    backgroundColor: colors.sunken,
  },
  label: { textAlign: 'center' },
});
