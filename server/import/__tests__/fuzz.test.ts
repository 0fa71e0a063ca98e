import { Refusal } from '@lotlight/domain/errors';
import { isStorable } from '@lotlight/domain/fields';
import { newVehicleSchema } from '@lotlight/domain/vehicle';
import fc from 'fast-check';
import { FIELD_LABELS } from '../fields';
import { createDater, planAddition } from '../plan/addition';
import { csv, DURANGO, open, readRow, workbook } from './files';

const dater = createDater({
  now: '2026-06-15T17:00:00.000Z',
  timeZone: 'America/Chicago',
});

const awkwardText = fc
  .array(
    fc.oneof(
      fc.constantFrom(
        ...'0019.,-/ $"\'=|;\n\0e'.split(''),
        '2026',
        'km',
        '<br>',
        '&#0;',
        '&#xd800;',
        'NULL',
        DURANGO,
        '🚗'.repeat(45),
        'ß'.repeat(99),
      ),
      fc.string({ unit: 'binary' }),
    ),
    { maxLength: 6 },
  )
  .map(pieces => pieces.join(''));

/** Whatever was read can be saved: as a valid car, and in the report. */
function expectSound({ rows, columns }) {
  for (const { values, notes, reason } of rows) {
    const car = reason ?? planAddition(values, dater);
    const problem =
      typeof car === 'string'
        ? undefined
        : newVehicleSchema.safeParse(car).error;
    expect(problem).toBeUndefined();
    expect(isStorable([reason, notes].join())).toBe(true);
  }
  expect(isStorable(columns.flatMap(Object.values).join())).toBe(true);
}

const openOrRefuse = bytes =>
  open(bytes).then(expectSound, error => expect(error).toBeInstanceOf(Refusal));

test('any text in any column gives a valid car or a reason', async () => {
  const heading = fc.constantFrom(...Object.values(FIELD_LABELS));
  await fc.assert(
    fc.asyncProperty(
      fc.dictionary(heading, awkwardText, { maxKeys: 4 }),
      cells =>
        openOrRefuse(
          csv([{ Year: 2016, Make: 'Honda', Model: 'Fit', ...cells }]),
        ),
    ),
    { numRuns: 1500 },
  );
});

test.each([
  ['CSV', async rows => Buffer.from(csv(rows, { quotes: true })), 500],
  ['workbook', workbook, 12],
])(
  'a mangled %s is read or refused, and nothing else',
  async (_kind, save, numRuns) => {
    const original = await save([
      ['VIN', 'Year', 'Make', 'Model', 'Price', 'Stock Date'],
      [DURANGO, 2019, 'Dodge', 'Durango', '$19,500', '3/25/2026'],
    ]);
    const edit = fc.tuple(fc.nat(original.length - 1), fc.nat(255));
    await fc.assert(
      fc.asyncProperty(fc.array(edit, { minLength: 1 }), edits => {
        const bytes = Buffer.from(original);
        edits.forEach(([at, byte]) => (bytes[at] = byte));
        return openOrRefuse(bytes);
      }),
      { numRuns },
    );
  },
);

test('a price or mileage written in any locale is read exactly, or named', async () => {
  const locale = fc.constantFrom('en-US', 'de-DE', 'fr-CA', 'de-CH', 'en-IN');
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 1e9 }),
      fc.integer({ min: 1, max: 2e6 }),
      locale,
      async (priceCents, mileage, where) => {
        const { values, reason } = await readRow({
          Price: (priceCents / 100).toLocaleString(where),
          Mileage: mileage.toLocaleString(where),
        });
        const isNamed = where !== 'en-US' && /^(Price|Mileage): "/.test(reason);
        expect(isNamed || [values.priceCents, values.mileage]).toEqual(
          isNamed || [priceCents, mileage],
        );
      },
    ),
    { numRuns: 300 },
  );
});

test('a date written in any locale is read as that day, or named as ambiguous', async () => {
  const day = fc.date({
    min: new Date('1999-01-01'),
    max: new Date('2026-06-01'),
    noInvalidDate: true,
  });
  const locale = fc.constantFrom('en-US', 'en-GB', 'en-CA', 'en-AU');
  await fc.assert(
    fc.asyncProperty(
      day,
      locale,
      fc.constantFrom('short', 'medium', 'full'),
      async (date, where, dateStyle) => {
        const { values, reason } = await readRow({
          'Stock Date': date.toLocaleDateString(where, {
            dateStyle,
            timeZone: 'UTC',
          }),
        });
        expect(reason ?? values.inStockOn).toMatch(
          new RegExp(`is ambiguous|^${date.toISOString().slice(0, 10)}$`),
        );
      },
    ),
    { numRuns: 300 },
  );
});
