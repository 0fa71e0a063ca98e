import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { accountText } from '../constants/text/account';
import { switchDealership } from '../navigation/switchDealership';
import { membershipAt, useDealerships } from '../stores/dealerships';
import { useIncomingLinks } from '../stores/incomingLinks';
import { toast } from '../utils/toast';
import { useMembershipsQuery } from './useMemberships';

const forgetLink = () => useIncomingLinks.setState({ lead: undefined });

/** Follows a lead's link: first to its dealership, then to the lead. */
export function useLeadLink() {
  const navigation = useNavigation();
  const link = useIncomingLinks(links => links.lead);
  const activeId = useDealerships(state => state.activeId);
  const wantedId = link?.dealership ?? activeId;
  const allowed = useDealerships(
    ({ memberships }) =>
      membershipAt(memberships, wantedId)?.permissions.workLeads,
  );
  // The saved memberships may be older than the link.
  const refused = useMembershipsQuery().isSuccess && !allowed;

  useEffect(() => {
    if (!link || !wantedId) {
      return;
    }
    if (refused) {
      forgetLink();
      toast.error(accountText.leadOutOfReach);
    } else if (allowed && wantedId === activeId) {
      forgetLink();
      navigation.dispatch(
        StackActions.push('LeadDetail', { leadId: link.leadId }),
      );
    } else if (allowed) {
      void switchDealership(wantedId).then(
        switched => switched || forgetLink(),
      );
    }
  }, [link, wantedId, activeId, allowed, refused, navigation]);
}
