import fc from 'fast-check';
import {
  dialable,
  isLikelySameBuyer,
  isPhone,
  isSameBuyer,
  UNNAMED_BUYER,
} from '../leadBuyer';
import { matchesLeadSearch } from '../leadSearch';

const zoe = {
  buyerName: "Zoë O'Neil",
  buyerPhone: '(512) 555-0147',
  buyerEmail: 'zoe.oneil@example.com',
};

test.each([
  ['(512) 555-0147 x22', '5125550147'],
  ['cell: +1 512.555.0147', '+15125550147'],
  ['+44 (0)20 7946 0958', '+442079460958'],
])('%s dials as %s', (written, number) => {
  expect(dialable(written)).toBe(number);
});

test.each(['', 'none', '555-01', '000-000-0000', '1'.repeat(30)])(
  '%j is no phone number',
  text => {
    expect(isPhone(text)).toBe(false);
  },
);

test.each([
  [
    'written another way',
    { buyerName: 'ONEIL, ZOE', buyerPhone: '+15125550147' },
    true,
    true,
  ],
  [
    'with fewer details',
    { buyerName: UNNAMED_BUYER, buyerEmail: null },
    true,
    true,
  ],
  ['with a new number', { buyerPhone: '5125550199' }, false, true],
  [
    'as a partner on the same phone',
    { buyerName: "Al O'Neil", buyerEmail: null },
    false,
    false,
  ],
  ['as a namesake', { buyerPhone: null, buyerEmail: null }, false, false],
])('a buyer %s', (_, differences, merges, erases) => {
  const other = { ...zoe, ...differences };
  expect([isSameBuyer(zoe, other), isSameBuyer(other, zoe)]).toEqual([
    merges,
    merges,
  ]);
  expect(isLikelySameBuyer(zoe, other)).toBe(erases);
});

describe('search', () => {
  test.each([
    '',
    'z',
    'oneil zoe',
    "O'NEIL",
    'zoe.oneil@ex',
    '0147',
    '+1 512 55',
    'zoe 555-0147',
  ])('finds a buyer by %j', query =>
    expect(matchesLeadSearch(zoe, query)).toBe(true),
  );

  test.each(['l', 'zoe smith', '555-0148'])('does not by %j', query =>
    expect(matchesLeadSearch(zoe, query)).toBe(false),
  );

  test('finds a number however either side punctuates it', () => {
    const mark = fc.constantFrom('', ' ', '-', '.', ') ', '–', '/');
    const written = fc
      .tuple(fc.constantFrom('', '(', '1-', '+1 ', '+1 ('), mark, mark)
      .map(([start, a, b]) => `${start}512${a}555${b}0147`);
    fc.assert(
      fc.property(written, written, (buyerPhone, query) => {
        expect(matchesLeadSearch({ ...zoe, buyerPhone }, query)).toBe(true);
      }),
    );
  });
});
