import { useNavigation } from '@react-navigation/native';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { leadListText } from '../../constants/text/leads';
import { Button } from '../Button';

export function AddLeadButton({ vehicleId }: { vehicleId?: string }) {
  const navigation = useNavigation();
  return (
    <Button
      compact
      variant="secondary"
      icon={UserRoundPlus}
      label={leadListText.add}
      onPress={() => navigation.navigate('AddLead', { vehicleId })}
    />
  );
}
