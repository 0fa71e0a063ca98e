import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { accountText } from '../constants/text/account';
import { switchDealership } from '../navigation/switchDealership';
import { describeError } from '../services/http/ApiError';
import {
  membershipAt,
  useDealerships,
  type DealershipsState,
} from '../stores/dealerships';
import { useIncomingLinks } from '../stores/incomingLinks';
import { toast } from '../utils/toast';
import { useMembershipsQuery } from './useMemberships';

const clearLink = () => useIncomingLinks.setState({ lead: undefined });

const canWorkLeads = (
  { memberships }: DealershipsState,
  dealershipId: string | null,
) => membershipAt(memberships, dealershipId)?.permissions.workLeads === true;

/** Opens a lead's deep link, switching to its dealership first. */
export function useLeadLink() {
  const navigation = useNavigation();
  const link = useIncomingLinks(links => links.lead);
  const activeId = useDealerships(state => state.activeId);
  const targetId = link?.dealership ?? activeId;
  const isAllowed = useDealerships(state => canWorkLeads(state, targetId));
  const { refetch: refetchMemberships } = useMembershipsQuery();

  useEffect(() => {
    if (!link || !targetId) {
      return;
    }
    if (!isAllowed) {
      // The cached memberships may predate the link, so they are refetched first.
      let isObsolete = false;
      void refetchMemberships().then(({ error }) => {
        if (!isObsolete && !canWorkLeads(useDealerships.getState(), targetId)) {
          clearLink();
          toast.error(
            error ? describeError(error) : accountText.leadOutOfReach,
          );
        }
      });
      return () => {
        isObsolete = true;
      };
    }
    if (targetId === activeId) {
      clearLink();
      navigation.dispatch(
        StackActions.push('LeadDetail', { leadId: link.leadId }),
      );
    } else {
      void switchDealership(targetId).then(
        hasSwitched => hasSwitched || clearLink(),
      );
    }
  }, [link, targetId, activeId, isAllowed, refetchMemberships, navigation]);
}
