import { dealershipFormat } from '../dealershipFormat';

const chicago = dealershipFormat({
  currency: 'USD',
  distanceUnit: 'mi',
  timeZone: 'America/Chicago',
});
const auckland = dealershipFormat({
  currency: 'NZD',
  distanceUnit: 'km',
  timeZone: 'Pacific/Auckland',
});

beforeAll(() => jest.useFakeTimers({ now: new Date('2026-03-10T03:30:00Z') }));
afterAll(() => jest.useRealTimers());

test('money and distance follow the dealership', () => {
  expect([
    chicago.money(1_950_000),
    chicago.currencySymbol,
    chicago.distance(48_208),
  ]).toEqual(['$19,500', '$', '48,208 mi']);
  expect([
    auckland.money(1_950_050),
    auckland.currencySymbol,
    auckland.distance(0),
  ]).toEqual(['NZ$19,500.50', 'NZ$', '0 km']);
});

test('an instant falls on the dealership’s day, and a day stays that day', () => {
  expect([chicago.today(), auckland.today()]).toEqual([
    '2026-03-09',
    '2026-03-10',
  ]);
  expect(chicago.dateTime('2026-01-01T03:30:00Z')).toMatch(
    /^Dec 31, 2025, 9:30\sPM$/,
  );
  expect(auckland.dateTime('2026-01-01T03:30:00Z')).toMatch(
    /^Jan 1, 4:30\sPM$/,
  );
  expect([chicago.date('2026-03-01'), auckland.date('2026-03-01')]).toEqual([
    'Mar 1',
    'Mar 1',
  ]);
});

test.each([
  ['2026-03-10T03:35:00Z', 'Just now'],
  ['2026-03-10T03:29:01Z', 'Just now'],
  ['2026-03-10T02:30:01Z', '59m ago'],
  ['2026-03-10T00:00:00Z', '3h ago'],
  ['2026-03-04T00:00:00Z', '6d ago'],
  ['2026-03-01T18:00:00Z', 'Mar 1'],
])('%s reads "%s"', (instant, text) => {
  expect(chicago.ago(instant)).toBe(text);
});

test('a duration keeps the units that matter', () => {
  expect([-5, 59, 60, 3600, 11_100, 200_000].map(chicago.duration)).toEqual([
    '0s',
    '59s',
    '1m',
    '1h',
    '3h 5m',
    '2d',
  ]);
});
