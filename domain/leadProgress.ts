import { isOpen, type Lead, type LeadChanges, type NewActivity } from './lead';

/** Where a lead stands: what working on it changes. */
export type Progress = Pick<
  Lead,
  'status' | 'assigneeId' | 'followUpOn' | 'waitingSince'
>;

export const REMINDER_MINUTES = 30;

export const isDue = (lead: Pick<Lead, 'followUpOn'>, today: string) =>
  lead.followUpOn !== null && lead.followUpOn <= today;

/** Someone who enters a lead and keeps it is already talking to its buyer. */
export const startsWaiting = (
  { status = 'new', assigneeId }: Partial<Progress>,
  enteredBy: string | null,
) => status === 'new' && (!enteredBy || assigneeId !== enteredBy);

/**
 * Whoever first moves or schedules an unassigned lead takes it. Leaving "new"
 * ends the buyer's wait, and a closed lead has nothing to follow up.
 */
export function afterChanges(
  lead: Progress,
  changes: LeadChanges,
  userId: string,
): Progress {
  const { status = lead.status, followUpOn = lead.followUpOn } = changes;
  const acted = status !== lead.status || followUpOn !== lead.followUpOn;
  const { assigneeId = lead.assigneeId ?? (acted ? userId : null) } = changes;
  return {
    status,
    assigneeId,
    followUpOn: isOpen(status) ? followUpOn : null,
    waitingSince: status === 'new' ? lead.waitingSince : null,
  };
}

/** Reaching out ends the buyer's wait and settles a follow-up that was due. */
export function afterActivity(
  lead: Progress,
  type: NewActivity['type'],
  userId: string,
  today: string,
): Progress {
  const reachedOut = type !== 'note';
  return {
    status: lead.status,
    assigneeId: lead.assigneeId ?? userId,
    followUpOn: reachedOut && isDue(lead, today) ? null : lead.followUpOn,
    waitingSince: reachedOut ? null : lead.waitingSince,
  };
}
