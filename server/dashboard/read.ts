import { dayStart, shiftDay } from '@lotlight/domain/calendar';
import { PERIOD_DAYS, type Period } from '@lotlight/domain/dashboard';
import type { Member } from '../auth/identify';
import type { Read } from '../db/reader';
import { dashboardQuery } from './query';

function boundsOf(period: Period, today: string, timeZone: string) {
  const firstDay = shiftDay(today, 1 - PERIOD_DAYS[period]);
  return {
    firstDay,
    today,
    from: dayStart(firstDay, timeZone),
    until: dayStart(shiftDay(today, 1), timeZone),
  };
}

// Finding where days start is most of a request's work here, and holds until midnight.
const latestBounds = new Map<string, ReturnType<typeof boundsOf>>();

/** The figures for the period that ends with `today`, as JSON. */
export async function readDashboard(
  read: Read,
  { dealershipId, timeZone, permissions }: Member,
  period: Period,
  today: string,
) {
  const key = `${period} ${timeZone}`;
  const latest = latestBounds.get(key);
  const bounds =
    latest?.today === today ? latest : boundsOf(period, today, timeZone);
  latestBounds.set(key, bounds);
  const [dashboard] = await read(
    dashboardQuery(
      { withLeads: permissions.workLeads },
      { dealershipId, ...bounds },
    ),
  );
  return dashboard!.json;
}
