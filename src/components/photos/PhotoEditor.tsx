import { LIMITS } from '@lotlight/domain/limits';
import { useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { cameraText } from '../../constants/text/camera';
import { photoText } from '../../constants/text/photos';
import { space } from '../../constants/theme';
import { useLibraryPicker } from '../../hooks/useLibraryPicker';
import { useDevice, type PhotoFile } from '../../services/device';
import { confirm } from '../../stores/dialog';
import { retryFailed } from '../../stores/unsentPhotos';
import { moveItem } from '../../utils/moveItem';
import type { PhotoSlot } from '../../utils/photoSlots';
import { AppText } from '../AppText';
import { WalkAroundCamera } from '../camera/WalkAroundCamera';
import { Notice } from '../Notice';
import { AddPhotoTile } from './AddPhotoTile';
import { PhotoGrid } from './PhotoGrid';
import { PhotoMenu } from './PhotoMenu';
import { PhotoTile } from './PhotoTile';

interface PhotoEditorProps {
  slots: PhotoSlot[];
  /** Offline: no photo can be added or moved, and no saved one deleted. */
  locked?: boolean;
  onAdd: (files: PhotoFile[]) => void;
  onOrder: (slots: PhotoSlot[]) => void;
  onRemove: (slot: PhotoSlot) => void;
}

const confirmDelete = () =>
  confirm({
    title: photoText.deleteTitle,
    message: photoText.deleteMessage,
    confirmLabel: photoText.delete,
    destructive: true,
  });

export function PhotoEditor({
  slots,
  locked = false,
  onAdd,
  onOrder,
  onRemove,
}: PhotoEditorProps) {
  const { links } = useDevice();
  const library = useLibraryPicker(onAdd);
  const [shooting, setShooting] = useState(false);
  // The menu keeps its photo while it slides away.
  const [menu, setMenu] = useState({ id: '', open: false });
  const count = slots.length;
  const room = LIMITS.photosPerVehicle - count;
  const chosen = slots.findIndex(({ id }) => id === menu.id);
  const chosenSlot = slots[chosen];
  const failure = slots.find(({ unsent }) => unsent?.failure)?.unsent?.failure;

  // A photo on its way up has no place on the server to change yet.
  const canMove = (slot?: PhotoSlot) =>
    !locked && slot !== undefined && !slot.unsent?.vehicleId;

  const canDelete = (slot: PhotoSlot) => !locked || slot.unsent !== undefined;
  const hint = count > 1 ? photoText.orderHint : photoText.emptyHint;

  const handleMove = (from: number, to: number) => {
    onOrder(moveItem(slots, from, to));
    AccessibilityInfo.announceForAccessibility(photoText.moved(to));
  };

  const handlePress = (slot: PhotoSlot) => {
    if (slot.unsent?.failure) {
      retryFailed(slot.unsent);
    } else if (canDelete(slot)) {
      setMenu({ id: slot.id, open: true });
    }
  };

  const handleDelete = async (slot: PhotoSlot) => {
    if (await confirmDelete()) {
      onRemove(slot);
    }
  };

  return (
    <View style={styles.editor}>
      <PhotoGrid
        slots={slots}
        canMove={canMove}
        onMove={handleMove}
        renderTile={(slot, index) => (
          <PhotoTile
            slot={slot}
            index={index}
            count={count}
            onPress={() => handlePress(slot)}
            onDelete={canDelete(slot) ? () => handleDelete(slot) : undefined}
          />
        )}
        lastTile={
          room > 0 && (
            <AddPhotoTile
              room={room}
              busy={library.status === 'picking'}
              disabled={locked}
              onCamera={() => setShooting(true)}
              onLibrary={() => library.pick(room)}
            />
          )
        }
      />
      <AppText variant="caption" color="textSecondary">
        {photoText.count(count)}. {locked ? photoText.offlineHint : hint}
      </AppText>
      {failure && <Notice message={photoText.notUploaded(failure)} />}
      {library.status === 'denied' && (
        <Notice
          tone="amber"
          message={photoText.libraryDenied}
          action={{
            label: cameraText.openSettings,
            onPress: links.openSettings,
          }}
        />
      )}
      {chosenSlot && (
        <PhotoMenu
          visible={menu.open}
          index={chosen}
          count={count}
          canMoveTo={to => canMove(chosenSlot) && canMove(slots[to])}
          onMove={to => handleMove(chosen, to)}
          onDelete={() => handleDelete(chosenSlot)}
          onClose={() => setMenu({ ...menu, open: false })}
        />
      )}
      {shooting && (
        <WalkAroundCamera
          count={count}
          onPhoto={file => onAdd([file])}
          onClose={() => setShooting(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: space.row },
});
