import { useNavigation } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useCallback, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { leadListText } from '../../constants/text/leads';
import { confirmDiscardIfDirty } from '../../hooks/useDiscardGuard';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useHasLeads } from '../../hooks/useLeads';
import { SplitView } from '../SplitView';
import { StateMessage } from '../StateMessage';
import { LeadDetail } from './LeadDetail';
import type { LeadListProps } from './LeadList';

export interface LeadPanesProps {
  renderList: (props: Omit<LeadListProps, 'selection'>) => ReactNode;
}

/** A list of leads, which open beside it on a tablet and over it on a phone. */
export function LeadPanes({ renderList }: LeadPanesProps) {
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const hasLeads = useHasLeads();
  const [openId, setOpenId] = useState<string>();

  const handleOpen = useCallback(
    async (leadId: string) => {
      Keyboard.dismiss();
      if (!isTablet) {
        navigation.navigate('LeadDetail', { leadId });
      } else if (leadId !== openId && (await confirmDiscardIfDirty())) {
        setOpenId(leadId);
      }
    },
    [isTablet, navigation, openId],
  );

  return (
    <SplitView
      list={renderList({
        openId: isTablet ? openId : undefined,
        onOpen: handleOpen,
      })}
      detail={
        openId ? (
          <LeadDetail key={openId} leadId={openId} />
        ) : (
          hasLeads && (
            <StateMessage
              icon={MessagesSquare}
              tone="neutral"
              {...leadListText.pick}
            />
          )
        )
      }
    />
  );
}
