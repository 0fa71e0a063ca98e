import type { Lead, LeadStatus } from '@lotlight/domain/lead';
import { REMINDER_MINUTES } from '@lotlight/domain/leadProgress';
import { leadStatusLabels, leadText } from '../../constants/text/leads';
import type { Tone } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { Badge } from '../Badge';

export const STATUS_TONES: Record<LeadStatus, Tone> = {
  new: 'accent',
  contacted: 'neutral',
  qualified: 'amber',
  won: 'green',
  lost: 'red',
};

export interface LeadBadgesProps {
  lead: Pick<Lead, 'status' | 'waitingSince' | 'followUpOn'>;
  now: number;
}

/** The status, and what is pressing: a waiting buyer, or else a follow-up. */
export function LeadBadges({
  lead: { status, waitingSince, followUpOn },
  now,
}: LeadBadgesProps) {
  return (
    <>
      <Badge label={leadStatusLabels[status]} tone={STATUS_TONES[status]} />
      {waitingSince ? (
        <WaitingBadge seconds={(now - Date.parse(waitingSince)) / 1000} />
      ) : (
        followUpOn !== null && <FollowUpBadge day={followUpOn} />
      )}
    </>
  );
}

function WaitingBadge({ seconds }: { seconds: number }) {
  const { duration } = useFormat();
  return (
    <Badge
      label={
        seconds < 60
          ? leadText.justArrived
          : leadText.waiting(duration(seconds))
      }
      tone={seconds < REMINDER_MINUTES * 60 ? 'amber' : 'red'}
    />
  );
}

function FollowUpBadge({ day }: { day: string }) {
  const { date, today } = useFormat();
  if (day > today()) {
    return <Badge label={leadText.followUpOn(date(day))} />;
  }
  return day === today() ? (
    <Badge label={leadText.dueToday} tone="amber" />
  ) : (
    <Badge label={leadText.overdue} tone="red" />
  );
}
