import type {
  Lead,
  LeadActivity,
  LeadChanges,
  NewActivity,
  NewLead,
} from '@lotlight/domain/lead';
import { afterActivity, afterChanges } from '@lotlight/domain/leadProgress';
import { useQueryClient } from '@tanstack/react-query';
import {
  applyOptimisticUpdate,
  leadKeys,
  refreshLeads,
  rollBackPendingWrites,
  storeLead,
  storeSavedLead,
  type Rollback,
} from '../services/cache/leadCache';
import * as leads from '../services/leads';
import { useApi } from './useApi';
import { dashboardKey } from './useDashboard';
import { useFormat } from './useFormat';
import { useAssignees } from './useLeads';
import { useMembership } from './useMembership';
import { useWrite, type WriteOptions } from './useWrite';

function useRefreshLead() {
  const api = useApi();
  const queryClient = useQueryClient();
  return (id: string) => {
    void queryClient.invalidateQueries({ queryKey: dashboardKey });
    return refreshLeads(queryClient, api, id);
  };
}

interface OptimisticUpdate {
  changes: Partial<Lead>;
  activity?: Partial<LeadActivity> & Pick<LeadActivity, 'type'>;
}

/** A write to `lead` that is displayed at once and rolled back if it fails. */
function useOptimisticWrite<Result, Input>(
  lead: Lead,
  getUpdate: (input: Input) => OptimisticUpdate,
  options: WriteOptions<Result, Input, Rollback>,
) {
  const queryClient = useQueryClient();
  const refreshLead = useRefreshLead();
  const { user } = useMembership();
  const staff = [
    { id: lead.assigneeId, name: lead.assigneeName },
    { id: user.id, name: user.displayName },
    ...(useAssignees().data ?? []),
  ];

  return useWrite({
    ...options,
    mutationKey: leadKeys.detail(lead.id),
    onMutate: (input: Input) => {
      const { changes, activity } = getUpdate(input);
      const assigneeName =
        staff.find(({ id }) => id === changes.assigneeId)?.name ?? null;
      const at = new Date().toISOString();
      const activityDefaults = {
        id: at,
        at,
        leadId: lead.id,
        userId: user.id,
        userName: user.displayName,
        text: '',
        fromStatus: null,
        toStatus: null,
      };
      return applyOptimisticUpdate(
        queryClient,
        lead,
        { ...lead, ...changes, assigneeName },
        activity ? [{ ...activityDefaults, ...activity }] : [],
      );
    },
    onError: () => rollBackPendingWrites(queryClient, lead.id),
    onSettled: () => {
      void refreshLead(lead.id);
    },
  });
}

export function useChangeLead(lead: Lead) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { user } = useMembership();
  return useOptimisticWrite(
    lead,
    (changes: LeadChanges) => {
      const progress = afterChanges(lead, changes, user.id);
      return {
        changes: { ...changes, ...progress },
        activity:
          progress.status === lead.status
            ? undefined
            : {
                type: 'status',
                fromStatus: lead.status,
                toStatus: progress.status,
              },
      };
    },
    {
      send: changes => leads.changeLead(api, lead.id, changes),
      onSuccess: saved => storeSavedLead(queryClient, saved),
      // Serializes the requests, so that quick taps reach the server in order.
      scope: { id: lead.id },
    },
  );
}

interface ActivityInput extends NewActivity {
  /** Not sent. It gives a redial an idempotency key of its own. */
  startedAt?: number;
}

type ErrorHandling = Pick<
  WriteOptions<LeadActivity, ActivityInput, Rollback>,
  'retry' | 'quiet'
>;

export function useLogActivity(lead: Lead, errorHandling?: ErrorHandling) {
  const api = useApi();
  const { user } = useMembership();
  const { today } = useFormat();
  return useOptimisticWrite(
    lead,
    ({ type, text = '' }: ActivityInput) => ({
      changes: afterActivity(lead, type, user.id, today()),
      activity: { type, text },
    }),
    {
      ...errorHandling,
      send: ({ type, text }, key) =>
        leads.logActivity(api, lead.id, { type, text }, key),
    },
  );
}

export function useAddLead() {
  const api = useApi();
  const queryClient = useQueryClient();
  const refreshLead = useRefreshLead();
  return useWrite({
    send: (lead: NewLead, key) => leads.addLead(api, lead, key),
    onSuccess: lead => {
      storeLead(queryClient, lead);
      void refreshLead(lead.id);
    },
  });
}

export function useEraseBuyer(id: string) {
  const api = useApi();
  const refreshLead = useRefreshLead();
  return useWrite({
    send: () => leads.eraseBuyer(api, id),
    onSuccess: ({ leadIds }) => Promise.all(leadIds.map(refreshLead)),
  });
}
