import fc from 'fast-check';
import {
  findVin,
  isValidVin,
  modelYear,
  normalizeVin,
  possibleModelYears,
  vinCheckDigit,
  vinProblem,
  vinSchema,
  wmiOf,
} from '../vin';

const DURANGO = '1C4RDJDG2KC812376';
const ALPHABET = [...'ABCDEFGHJKLMNPRSTUVWXYZ0123456789'];

const validVins = fc
  .string({ unit: fc.constantFrom(...ALPHABET), minLength: 17, maxLength: 17 })
  .map(text => text.slice(0, 8) + vinCheckDigit(text) + text.slice(9));

describe('validation', () => {
  it.each([DURANGO, '1M8GDM9AXKP042788', '11111111111111111'])(
    'accepts %s',
    vin => expect(vinProblem(vin)).toBeNull(),
  );

  it.each([
    ['', /Enter the 17-character VIN/],
    ['1C4RDJDG2KC81237', /needs 17 characters and has 16/],
    ['1C4RDJDG2KC81237#', /only the letters A to Z and digits/],
    ['IC4RDJDG2KC812376', /letter I .* digit 1/],
    ['1M8GDM9AXKPO42788', /letter O .* digit 0/],
    ['1C4RDJDG3KC812376', /check digit/],
  ])('names what is wrong with "%s"', (vin, cause) => {
    expect(vinProblem(vin)).toMatch(cause);
    expect(vinSchema.safeParse(vin).error.issues[0].message).toMatch(cause);
  });

  it('accepts exactly one check digit', () => {
    fc.assert(
      fc.property(validVins, vin => {
        const accepted = ALPHABET.filter(character =>
          isValidVin(vin.slice(0, 8) + character + vin.slice(9)),
        );
        expect(accepted).toEqual([vin[8]]);
      }),
    );
  });

  it('reads a VIN the same however it is spaced or cased', () => {
    const separators = fc.constantFrom(' ', '-', '\u00a0', '\u200b', '–', '\n');
    fc.assert(
      fc.property(validVins, fc.nat(17), separators, (vin, at, separator) => {
        const pasted =
          vin.slice(0, at).toLowerCase() + separator + vin.slice(at);
        expect(vinSchema.parse(pasted)).toBe(vin);
      }),
    );
  });

  it('does not turn other alphabets into VIN letters', () => {
    expect(normalizeVin('ßſ')).toBe('ßſ');
  });
});

describe('model year', () => {
  const today = new Date('2026-06-01');

  it.each([
    [DURANGO, [2019, 1989]],
    ['1M8GDM9AXKP042788', [1989, 2019]],
    ['JHLRD77874C026456', [2004]],
    ['3GNARHEG4VL148443', [2027, 1997]],
    ['WVWZZZ1JZZW000001', []],
  ])('of %s is one of %j', (vin, years) => {
    expect(possibleModelYears(vin, today)).toEqual(years);
    expect(modelYear(vin, today)).toBe(years[0] ?? null);
  });
});

it('extends the WMI of a small manufacturer', () => {
  expect(wmiOf(DURANGO)).toBe('1C4');
  expect(wmiOf('1H9AA1234KB123456')).toBe('1H9123');
});

describe('findVin', () => {
  it.each([
    DURANGO,
    `I${DURANGO}`,
    `*${DURANGO}*`,
    `${DURANGO}C`,
    `VIN${DURANGO}`,
    `${DURANGO},2019,WDEH75,PXJ`,
    `Is ${DURANGO.toLowerCase()} still for sale?`,
    `https://example.com/used/2019-dodge-${DURANGO}?from=qr`,
    '1C4 RDJDG2 KC 812376',
  ])('finds it in "%s"', text => expect(findVin(text)).toBe(DURANGO));

  it.each(['', '1C4RDJDG3KC812376', '11111111111111111', 'call me'])(
    'finds none in "%s"',
    text => expect(findVin(text)).toBeNull(),
  );

  it('does not make one out of a long reference number', () => {
    fc.assert(
      fc.property(fc.uuid(), id => {
        expect(findVin(id.replaceAll('-', ''))).toBeNull();
      }),
    );
  });
});
