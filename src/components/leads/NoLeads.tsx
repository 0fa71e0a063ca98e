import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Inbox from 'lucide-react-native/icons/inbox';
import SearchX from 'lucide-react-native/icons/search-x';
import { leadListText } from '../../constants/text/leads';
import { useHasLeads } from '../../hooks/useLeads';
import type { LeadSelection } from '../../types/leads';
import { StateMessage } from '../StateMessage';

/** Says why a list is empty. */
export function NoLeads({ q, dueBy, status, mine }: LeadSelection) {
  const hasLeads = useHasLeads();
  if (q) {
    return (
      <StateMessage icon={SearchX} tone="neutral" {...leadListText.noMatch} />
    );
  }
  if (dueBy) {
    return (
      <StateMessage
        icon={CalendarCheck}
        tone="green"
        {...leadListText.noneDue}
      />
    );
  }
  if (!status || !hasLeads) {
    return (
      <StateMessage
        icon={Inbox}
        {...(status ? leadListText.none : leadListText.noneForCar)}
      />
    );
  }
  return status === 'new' && !mine ? (
    <StateMessage icon={CheckCheck} tone="green" {...leadListText.noneNew} />
  ) : (
    <StateMessage
      icon={Inbox}
      tone="neutral"
      {...leadListText.noneIn(status, Boolean(mine))}
    />
  );
}
