import { dayStart, shiftDay } from '@lotlight/domain/calendar';
import { PERIOD_DAYS, type Period } from '@lotlight/domain/dashboard';
import type { Member } from '../auth/identify';
import type { Read } from '../db/reader';
import { dashboardQuery } from './query';

/** The figures for the period that ends with `today`, as JSON. */
export async function readDashboard(
  read: Read,
  { dealershipId, timeZone, permissions }: Member,
  period: Period,
  today: string,
) {
  const firstDay = shiftDay(today, 1 - PERIOD_DAYS[period]);
  const [dashboard] = await read(
    dashboardQuery(
      { withLeads: permissions.workLeads },
      {
        dealershipId,
        firstDay,
        today,
        from: dayStart(firstDay, timeZone),
        until: dayStart(shiftDay(today, 1), timeZone),
      },
    ),
  );
  return dashboard!.json;
}
