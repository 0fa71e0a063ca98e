import type { Lead } from '@lotlight/domain/lead';
import { LeadForm } from '../components/leads/LeadForm';
import { Screen } from '../components/Screen';
import { leadText } from '../constants/text/leads';
import { useLead } from '../hooks/useLeads';
import { useChangeLead } from '../hooks/useLeadWrites';
import type { ScreenProps } from '../types/navigation';

/** Opens from a lead on show, so that lead is already loaded. */
export function EditLeadScreen({ route, navigation }: ScreenProps<'EditLead'>) {
  const { data: lead } = useLead(route.params.leadId);
  return (
    <Screen back title={leadText.edit}>
      {lead && <Corrections lead={lead} onSaved={() => navigation.goBack()} />}
    </Screen>
  );
}

function Corrections({ lead, onSaved }: { lead: Lead; onSaved: () => void }) {
  const { submit } = useChangeLead(lead);
  return (
    <LeadForm
      lead={lead}
      onSave={(_, changed) => submit(changed)}
      onSaved={onSaved}
    />
  );
}
