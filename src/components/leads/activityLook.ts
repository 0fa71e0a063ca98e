import type { LeadActivity } from '@lotlight/domain/lead';
import type { LucideIcon } from 'lucide-react-native';
import Eraser from 'lucide-react-native/icons/eraser';
import Flag from 'lucide-react-native/icons/flag';
import Inbox from 'lucide-react-native/icons/inbox';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import UserRound from 'lucide-react-native/icons/user-round';
import { activityText } from '../../constants/text/leads';
import type { Tone } from '../../constants/theme';
import { CONTACT_ICONS } from './ContactButtons';
import { STATUS_TONES } from './LeadBadges';

interface Look {
  icon: LucideIcon;
  title: string;
  tone?: Tone;
  /** Words of the buyer's or a colleague's own. */
  quote?: string;
}

export function activityLook({
  type,
  text,
  userId,
  fromStatus,
  toStatus,
}: LeadActivity): Look {
  switch (type) {
    case 'created':
      return {
        icon: Inbox,
        tone: 'accent',
        title: userId ? activityText.entered : activityText.arrived(text),
      };
    case 'inquiry':
      return {
        icon: Inbox,
        tone: 'accent',
        title: activityText.inquiry,
        quote: text,
      };
    case 'note':
      return { icon: StickyNote, title: activityText.note, quote: text };
    case 'status':
      return {
        icon: Flag,
        tone: STATUS_TONES[toStatus ?? 'new'],
        title: activityText.moved(fromStatus ?? 'new', toStatus ?? 'new'),
      };
    case 'assigned':
      return { icon: UserRound, title: activityText.assigned(text) };
    case 'erased':
      return { icon: Eraser, tone: 'red', title: activityText.erased };
    default:
      return {
        icon: CONTACT_ICONS[type],
        tone: 'green',
        title: activityText[type],
        quote: text,
      };
  }
}
