import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';
import { editText } from '../../constants/text/vehicleForm';
import { space } from '../../constants/theme';
import { useRemoveVehicle } from '../../hooks/useVehicles';
import { confirm } from '../../stores/dialog';
import { Button } from '../Button';

export interface RemoveButtonProps {
  vehicleId: string;
  onRemoved: () => void;
}

export function RemoveButton({ vehicleId, onRemoved }: RemoveButtonProps) {
  const remove = useRemoveVehicle(vehicleId);

  const handlePress = async () => {
    const isMeant = await confirm({
      title: editText.removeTitle,
      message: editText.removeMessage,
      confirmLabel: editText.removeConfirm,
      destructive: true,
    });
    if (isMeant && (await remove.submit())) {
      onRemoved();
    }
  };

  return (
    <Button
      compact
      variant="danger"
      icon={Trash}
      label={editText.remove}
      onPress={handlePress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', marginTop: space.sm },
});
