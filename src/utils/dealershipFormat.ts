import type { Dealership } from '@lotlight/domain/account';
import { dayOf, todayIn } from '@lotlight/domain/calendar';
import { formatMoney, groupDigits } from '@lotlight/domain/numbers';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { timeText } from '../constants/text/time';

const MINUTE = 60;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;
const WEEK = 7 * DAY;

/** "45s", "12m", "3h 5m" or "2d". */
function duration(seconds: number) {
  const whole = (unit: number) => Math.floor(Math.max(0, seconds) / unit);
  if (seconds < MINUTE) {
    return timeText.seconds(whole(1));
  }
  if (seconds < HOUR) {
    return timeText.minutes(whole(MINUTE));
  }
  return seconds < DAY
    ? timeText.hours(whole(HOUR), whole(MINUTE) % 60)
    : timeText.days(whole(DAY));
}

export type DealershipFormat = ReturnType<typeof dealershipFormat>;

/** Money, distance and time in a dealership's terms, wherever the phone is. */
export function dealershipFormat({
  currency,
  distanceUnit,
  timeZone,
}: Pick<Dealership, 'currency' | 'distanceUnit' | 'timeZone'>) {
  const clock = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour: 'numeric',
    minute: '2-digit',
  });

  const today = () => todayIn(timeZone);

  /** "Mar 4", with the year if it is another. Takes an instant or a day. */
  function date(when: string) {
    const day = when.includes('T') ? dayOf(when, timeZone) : when;
    const isThisYear = day.slice(0, 4) === today().slice(0, 4);
    return format(parseISO(day), isThisYear ? 'MMM d' : 'MMM d, yyyy');
  }

  function ago(instant: string, now = Date.now()) {
    const seconds = (now - Date.parse(instant)) / 1000;
    if (seconds < MINUTE) {
      return timeText.justNow;
    }
    const rounded = seconds < HOUR ? seconds : seconds - (seconds % HOUR);
    return seconds < WEEK ? timeText.ago(duration(rounded)) : date(instant);
  }

  return {
    distanceUnit,
    currencySymbol: formatMoney(0, currency).replace('0', '').trim(),
    money: (cents: number) => formatMoney(cents, currency),
    number: groupDigits,
    distance: (value: number) => `${groupDigits(value)} ${distanceUnit}`,
    dayOf: (instant: string | number | Date) => dayOf(instant, timeZone),
    today,
    date,
    longDay: (day: string) => format(parseISO(day), 'EEEE, MMMM d'),
    dateTime: (instant: string) =>
      `${date(instant)}, ${clock.format(new Date(instant))}`,
    ago,
    duration,
  };
}
