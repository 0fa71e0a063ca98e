import { AddLeadButton } from '../components/leads/AddLeadButton';
import { LeadInbox } from '../components/leads/LeadInbox';
import { LeadPanes } from '../components/leads/LeadPanes';
import { Screen } from '../components/Screen';
import { leadListText } from '../constants/text/leads';

export function LeadsScreen() {
  return (
    <Screen title={leadListText.title} actions={<AddLeadButton />}>
      <LeadPanes renderList={list => <LeadInbox {...list} />} />
    </Screen>
  );
}
