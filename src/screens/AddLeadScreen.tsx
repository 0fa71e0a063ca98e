import { LeadForm } from '../components/leads/LeadForm';
import { Screen } from '../components/Screen';
import { leadListText } from '../constants/text/leads';
import { useAddLead } from '../hooks/useLeadWrites';
import { useMembership } from '../hooks/useMembership';
import type { ScreenProps } from '../types/navigation';

export function AddLeadScreen({ route, navigation }: ScreenProps<'AddLead'>) {
  const { submit } = useAddLead();
  const { user } = useMembership();
  return (
    <Screen back title={leadListText.add}>
      <LeadForm
        vehicleId={route.params?.vehicleId}
        onSave={fields => submit({ ...fields, assigneeId: user.id })}
        onSaved={lead => navigation.replace('LeadDetail', { leadId: lead.id })}
      />
    </Screen>
  );
}
