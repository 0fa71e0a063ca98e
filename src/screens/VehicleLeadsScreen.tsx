import { LeadList } from '../components/leads/LeadList';
import { LeadPanes } from '../components/leads/LeadPanes';
import { VehicleLeadsHeading } from '../components/leads/VehicleLeadsHeading';
import { Screen } from '../components/Screen';
import { leadListText } from '../constants/text/leads';
import type { ScreenProps } from '../types/navigation';

export function VehicleLeadsScreen({ route }: ScreenProps<'VehicleLeads'>) {
  const { vehicleId } = route.params;
  return (
    <Screen back title={leadListText.title}>
      <LeadPanes
        renderList={list => (
          <>
            <VehicleLeadsHeading vehicleId={vehicleId} />
            <LeadList {...list} selection={{ vehicleId }} />
          </>
        )}
      />
    </Screen>
  );
}
