import Eraser from 'lucide-react-native/icons/eraser';
import { StyleSheet } from 'react-native';
import { leadText } from '../../constants/text/leads';
import { useEraseBuyer } from '../../hooks/useLeadWrites';
import { confirm } from '../../stores/dialog';
import { toast } from '../../utils/toast';
import { Button } from '../Button';

export function EraseBuyerButton({ leadId }: { leadId: string }) {
  const { submit } = useEraseBuyer(leadId);

  async function handlePress() {
    const erased =
      (await confirm({ ...leadText.eraseQuestion, destructive: true })) &&
      (await submit());
    if (erased) {
      toast.success(leadText.erased(erased.leadIds.length));
    }
  }

  return (
    <Button
      compact
      variant="danger"
      icon={Eraser}
      label={leadText.erase}
      onPress={handlePress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'center' } });
