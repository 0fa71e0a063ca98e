import fc from 'fast-check';
import {
  dayOf,
  daysBetween,
  dayStart,
  instantOn,
  isFutureDay,
  shiftDay,
} from '../calendar';
import { periodDays } from '../dashboard';
import { CLOCK } from './car';

const anyZone = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
const anyDay = fc.nat(4_000).map(days => shiftDay('2020-01-01', days));

test.each([
  ['America/Chicago', '2026-03-08', '2026-03-08T06:00:00.000Z'],
  ['America/Chicago', '2026-03-09', '2026-03-09T05:00:00.000Z'],
  ['America/Chicago', '2026-11-02', '2026-11-02T06:00:00.000Z'],
  ['America/Santiago', '2024-09-08', '2024-09-08T04:00:00.000Z'], // no midnight
  ['America/Havana', '2024-11-03', '2024-11-03T04:00:00.000Z'], // two midnights
  ['Asia/Kathmandu', '2026-01-01', '2025-12-31T18:15:00.000Z'],
  ['Pacific/Kiritimati', '2026-01-01', '2025-12-31T10:00:00.000Z'],
])('in %s, %s starts at %s', (zone, day, start) => {
  expect(dayStart(day, zone)).toBe(start);
});

test('a day is in the future until it starts, in every zone', () => {
  fc.assert(
    fc.property(anyDay, anyZone, (day, timeZone) => {
      const start = dayStart(day, timeZone);
      const beforeStart = new Date(Date.parse(start) - 1).toISOString();
      expect(isFutureDay(day, { now: beforeStart, timeZone })).toBe(true);
      expect(isFutureDay(day, { now: start, timeZone })).toBe(false);
    }),
  );
});

test('a day starts where the one before it ends, in every zone', () => {
  fc.assert(
    fc.property(anyDay, anyZone, (day, zone) => {
      const start = Date.parse(dayStart(day, zone));
      expect(dayOf(start, zone)).toBe(day);
      expect(dayOf(start - 1, zone)).toBe(shiftDay(day, -1));
    }),
  );
});

test('the instant recorded for a day falls on that day, and is now for today', () => {
  fc.assert(
    fc.property(anyDay, anyZone, (day, timeZone) => {
      const instant = instantOn(day, { ...CLOCK, timeZone });
      expect(dayOf(instant, timeZone)).toBe(day);
    }),
  );
  expect(instantOn('2026-03-09', CLOCK)).toBe(CLOCK.now);
});

test('counting days undoes shifting them', () => {
  fc.assert(
    fc.property(anyDay, fc.integer({ min: -900, max: 900 }), (day, days) => {
      expect(daysBetween(day, shiftDay(day, days))).toBe(days);
    }),
  );
});

test('a period is today and the days before it', () => {
  expect(periodDays('today', '2024-03-02')).toEqual(['2024-03-02']);
  const week = periodDays('7d', '2024-03-02');
  expect([week.length, week[0], week[6]]).toEqual([
    7,
    '2024-02-25',
    '2024-03-02',
  ]);
});
