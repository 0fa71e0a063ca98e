import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { photoText } from '../../constants/text/photos';
import { colors, radii, space } from '../../constants/theme';
import type { PhotoSlot } from '../../utils/photoSlots';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import { HOLD_MS } from './Draggable';
import { LocalPhoto } from './LocalPhoto';
import { UploadStatus } from './UploadStatus';
import { VehiclePhoto } from './VehiclePhoto';

interface PhotoTileProps {
  slot: PhotoSlot;
  index: number;
  count: number;
  onPress: () => void;
  /** Without it, the tile has no delete button. */
  onDelete?: () => void;
}

/** With a long-press handler, the hold that starts a drag does not end as a tap. */
const leaveToDrag = () => {};

export function PhotoTile({
  slot: { id, unsent },
  index,
  count,
  onPress,
  onDelete,
}: PhotoTileProps) {
  const status =
    unsent?.vehicleId &&
    (unsent.failure ? photoText.failed : photoText.uploading);
  const label = photoText.position(index, count);
  return (
    <>
      <Touchable
        aria-label={status ? `${label}, ${status}` : label}
        onPress={onPress}
        delayLongPress={HOLD_MS}
        onLongPress={leaveToDrag}
        style={styles.tile}
      >
        {unsent ? (
          <LocalPhoto file={unsent.file} style={StyleSheet.absoluteFill} />
        ) : (
          <VehiclePhoto path={id} style={StyleSheet.absoluteFill} />
        )}
        {status ? (
          <UploadStatus photo={unsent} />
        ) : (
          index === 0 && (
            <View style={styles.cover}>
              <AppText variant="micro">{photoText.cover}</AppText>
            </View>
          )
        )}
      </Touchable>
      {onDelete && (
        <IconButton
          icon={X}
          label={photoText.deleteAt(index)}
          variant="overlay"
          onPress={onDelete}
          style={styles.delete}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.row,
    backgroundColor: colors.raised,
  },
  cover: {
    position: 'absolute',
    left: space.sm,
    bottom: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  delete: { position: 'absolute', top: 0, right: 0, padding: space.sm },
});
