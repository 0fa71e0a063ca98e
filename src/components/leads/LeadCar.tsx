import { isOpen, type Lead } from '@lotlight/domain/lead';
import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Car from 'lucide-react-native/icons/car';
import { StyleSheet } from 'react-native';
import { leadText } from '../../constants/text/leads';
import { radii } from '../../constants/theme';
import { useListedVehicle } from '../../hooks/useVehicles';
import { Card } from '../Card';
import { ListRow, type ListRowProps } from '../ListRow';
import { Notice } from '../Notice';
import { VehicleRow } from '../vehicles/VehicleRow';

/** The car that the lead is about, and the one that the buyer would trade. */
export function LeadCar({ lead }: { lead: Lead }) {
  const status = lead.vehicle?.status ?? 'available';
  return (
    <>
      {lead.vehicleId ? (
        <StockedCar lead={lead} vehicleId={lead.vehicleId} />
      ) : (
        <WantedCar lead={lead} />
      )}
      {status !== 'available' && isOpen(lead.status) && (
        <Notice tone="amber" message={leadText.carTaken[status]} />
      )}
      {lead.tradeIn ? (
        <NamedCar
          icon={ArrowLeftRight}
          title={lead.tradeIn}
          detail={leadText.tradeIn}
        />
      ) : null}
    </>
  );
}

function StockedCar({ lead, vehicleId }: { lead: Lead; vehicleId: string }) {
  const navigation = useNavigation();
  const listed = useListedVehicle(vehicleId);
  const vehicle = lead.vehicle ?? listed;
  const handlePress = () => navigation.navigate('VehicleDetail', { vehicleId });
  return vehicle ? (
    <VehicleRow vehicle={vehicle} onPress={handlePress} />
  ) : (
    <NamedCar
      title={lead.wantedVehicle ?? leadText.openCar}
      onPress={handlePress}
    />
  );
}

function WantedCar({ lead }: { lead: Lead }) {
  const navigation = useNavigation();
  return (
    <NamedCar
      title={lead.wantedVehicle ?? leadText.noCar}
      detail={lead.wantedVehicle ? leadText.asksAbout : leadText.chooseCar}
      onPress={
        lead.erasedAt
          ? undefined
          : () => navigation.navigate('EditLead', { leadId: lead.id })
      }
    />
  );
}

function NamedCar(row: ListRowProps) {
  return (
    <Card flush style={styles.card}>
      <ListRow icon={Car} {...row} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: radii.row } });
