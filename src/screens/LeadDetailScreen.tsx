import { LeadDetail } from '../components/leads/LeadDetail';
import { Screen } from '../components/Screen';
import { leadText } from '../constants/text/leads';
import type { ScreenProps } from '../types/navigation';

export function LeadDetailScreen({ route }: ScreenProps<'LeadDetail'>) {
  const { leadId } = route.params;
  return (
    <Screen back title={leadText.title}>
      <LeadDetail key={leadId} leadId={leadId} />
    </Screen>
  );
}
