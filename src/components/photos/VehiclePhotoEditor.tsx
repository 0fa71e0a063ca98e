import { useOnline } from '../../hooks/useOnline';
import { useVehiclePhotos } from '../../hooks/useVehiclePhotos';
import { PhotoEditor } from './PhotoEditor';

interface VehiclePhotoEditorProps {
  vehicleId: string;
  paths: readonly string[];
}

/** The photos of a saved car. Every change goes to the server at once. */
export function VehiclePhotoEditor({
  vehicleId,
  paths,
}: VehiclePhotoEditorProps) {
  const { slots, add, order, remove } = useVehiclePhotos(vehicleId, paths);
  const online = useOnline();
  return (
    <PhotoEditor
      slots={slots}
      locked={!online}
      onAdd={add}
      onOrder={order}
      onRemove={remove}
    />
  );
}
