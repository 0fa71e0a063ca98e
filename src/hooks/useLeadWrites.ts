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
  anticipate,
  leadKeys,
  refreshLeads,
  storeLead,
} from '../services/cache/leadCache';
import * as leads from '../services/leads';
import { useApi } from './useApi';
import { useFormat } from './useFormat';
import { useAssignees } from './useLeads';
import { useMembership } from './useMembership';
import { useWrite, type WriteOptions } from './useWrite';

function useRefreshLead() {
  const api = useApi();
  const queryClient = useQueryClient();
  return (id: string) => {
    void queryClient.invalidateQueries({ queryKey: ['dashboard'] });
    return refreshLeads(queryClient, api, id);
  };
}

type Undo = () => void;
type Expected = [
  changes: Partial<Lead>,
  activity?: Partial<LeadActivity> & Pick<LeadActivity, 'type'>,
];

/** A write to a lead that shows at once, and is taken back if it fails. */
function useAnticipatedWrite<Result, Input>(
  lead: Lead,
  expect: (input: Input) => Expected,
  options: WriteOptions<Result, Input, Undo>,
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
      const [changes, activity] = expect(input);
      const assigneeName =
        staff.find(({ id }) => id === changes.assigneeId)?.name ?? null;
      const at = new Date().toISOString();
      const mine = {
        id: at,
        at,
        leadId: lead.id,
        userId: user.id,
        userName: user.displayName,
      };
      const added = activity
        ? [{ ...mine, text: '', fromStatus: null, toStatus: null, ...activity }]
        : [];
      return anticipate(
        queryClient,
        lead,
        { ...lead, ...changes, assigneeName },
        added,
      );
    },
    onError: (_error, _input, undo) => undo?.(),
    onSettled: () => {
      void refreshLead(lead.id);
    },
  });
}

export function useChangeLead(lead: Lead) {
  const api = useApi();
  const { user } = useMembership();
  return useAnticipatedWrite(
    lead,
    (changes: LeadChanges) => {
      const progress = afterChanges(lead, changes, user.id);
      const move = {
        type: 'status',
        fromStatus: lead.status,
        toStatus: progress.status,
      } as const;
      return [
        { ...changes, ...progress },
        move.toStatus === lead.status ? undefined : move,
      ];
    },
    {
      send: changes => leads.changeLead(api, lead.id, changes),
      // Quick taps reach the server in their order.
      scope: { id: lead.id },
    },
  );
}

type Handling = Pick<
  WriteOptions<LeadActivity, NewActivity, Undo>,
  'retry' | 'quiet'
>;

export function useLogActivity(lead: Lead, handling?: Handling) {
  const api = useApi();
  const { user } = useMembership();
  const { today } = useFormat();
  return useAnticipatedWrite(
    lead,
    (activity: NewActivity) => [
      afterActivity(lead, activity.type, user.id, today()),
      activity,
    ],
    {
      ...handling,
      send: (activity, key) => leads.logActivity(api, lead.id, activity, key),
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
