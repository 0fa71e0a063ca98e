/**
 * Calendar days, written YYYY-MM-DD, in a dealership's time zone. Hermes gives
 * neither date parts nor zone offsets reliably, so all of this rests on the one
 * thing that it does: formatting a date.
 */

/** The present moment, and the zone that turns it into a day. */
export interface Clock {
  now: string;
  timeZone: string;
}

export const clockIn = (timeZone: string): Clock => ({
  now: new Date().toISOString(),
  timeZone,
});

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

// Building an Intl formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

export function dayOf(instant: string | number | Date, timeZone: string) {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  formatters.set(timeZone, formatter);
  const [month, day, year] =
    formatter.format(new Date(instant)).match(/\d+/g) ?? [];
  return `${year}-${month}-${day}`;
}

export const todayIn = (timeZone: string) => dayOf(Date.now(), timeZone);

/** No zone is a whole day behind UTC, so most days need no slow `dayOf`. */
export const isFutureDay = (day: string, { now, timeZone }: Clock) =>
  day >= now.slice(0, 10) && day > dayOf(now, timeZone);

export const shiftDay = (day: string, days: number) =>
  new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from: string, to: string) =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** A day's first instant, which is not midnight where the clocks skip it. */
export function dayStart(day: string, timeZone: string): string {
  let before = Date.parse(day) - DAY_MS;
  let within = Date.parse(day) + DAY_MS;
  while (within - before > MINUTE_MS) {
    const middle = Math.floor((before + within) / 2 / MINUTE_MS) * MINUTE_MS;
    if (dayOf(middle, timeZone) < day) {
      before = middle;
    } else {
      within = middle;
    }
  }
  return new Date(within).toISOString();
}

/** The instant to record when only the day is known: its middle, or now for today. */
export function instantOn(day: string, { now, timeZone }: Clock): string {
  return day === dayOf(now, timeZone)
    ? now
    : new Date(Date.parse(dayStart(day, timeZone)) + DAY_MS / 2).toISOString();
}
