import { useDraftPhotos } from '../../hooks/useDraftPhotos';
import { PhotoEditor } from './PhotoEditor';

/** The photos of the car in the wizard, which is not saved yet. */
export function DraftPhotoEditor() {
  const { slots, add, order, remove } = useDraftPhotos();
  return (
    <PhotoEditor slots={slots} onAdd={add} onOrder={order} onRemove={remove} />
  );
}
