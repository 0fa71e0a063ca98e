import { useNavigation } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { vehicleText } from '../../constants/text/vehicles';
import { Card } from '../Card';
import { ListRow } from '../ListRow';

export interface VehicleLeadLinksProps {
  vehicleId: string;
  removed: boolean;
}

export function VehicleLeadLinks({
  vehicleId,
  removed,
}: VehicleLeadLinksProps) {
  const navigation = useNavigation();
  return (
    <Card flush>
      <ListRow
        icon={MessagesSquare}
        tone="accent"
        title={vehicleText.leads}
        onPress={() => navigation.navigate('VehicleLeads', { vehicleId })}
      />
      {!removed && (
        <ListRow
          icon={UserPlus}
          tone="accent"
          title={vehicleText.addLead}
          onPress={() => navigation.navigate('AddLead', { vehicleId })}
        />
      )}
    </Card>
  );
}
