import fc from 'fast-check';
import { clockIn, dayOf } from '@lotlight/domain/calendar';
import { LIMITS } from '@lotlight/domain/limits';
import { newVehicleSchema } from '@lotlight/domain/vehicle';
import { createVehicle, patchVehicle } from '@lotlight/domain/vehicleChange';
import { anyCar } from '../../../test/support/cars';
import { SWATCHES } from '../../constants/vehicleChoices';
import { readFeatures } from '../features';
import { swatchFor } from '../swatchFor';
import { editFormSchema, patchFor, toEditForm } from '../vehicleEdit';
import {
  EMPTY_VEHICLE_FORM,
  specsToForm,
  vehicleFormSchema,
} from '../vehicleForm';

const clock = clockIn('America/Chicago');
const TYPED = {
  ...EMPTY_VEHICLE_FORM,
  year: ' 2019',
  make: 'Dodge ',
  model: 'Durango',
  priceCents: '$19,500',
  mileage: '48,208',
};

const saved = fields =>
  createVehicle(
    { ...vehicleFormSchema.parse(TYPED), ...fields },
    { id: 'car', stockNumber: '7' },
    clock,
  ).vehicle;

const edit = (car, typed) =>
  patchFor(
    car,
    editFormSchema.parse({ ...toEditForm(car, clock.timeZone), ...typed }),
    clock,
  );

const anySaved = fc
  .tuple(
    anyCar,
    fc.nat(LIMITS.priceCents),
    fc.constantFrom({}, { doors: 4, drive: 'AWD' }),
  )
  .map(([car, priceCents, specs]) => saved({ ...car, priceCents, specs }));

test('reads a car as people type it, into one that the API accepts', () => {
  const car = vehicleFormSchema.parse({ ...TYPED, vin: '1c4rdjdg2 kc812376' });
  expect(newVehicleSchema.parse(car)).toMatchObject({
    vin: '1C4RDJDG2KC812376',
    chassisNumber: null,
    year: 2019,
    make: 'Dodge',
    priceCents: 1_950_000,
    mileage: 48_208,
    specs: { body: null, doors: null },
  });
});

test.each([
  [{ priceCents: '' }, 'Enter the price, or 0 if it has none yet'],
  [{ priceCents: 'call' }, '"call" is not a number'],
  [{ priceCents: '10,000,000.01' }, 'Enter a price from 0 to 10,000,000'],
  [{ mileage: '-5' }, '"-5" is below zero'],
  [{ mileage: '2,000,001' }, 'Enter a whole number from 0 to 2,000,000'],
  [{ year: '' }, 'Enter a four-digit model year'],
  [{ year: '2e3' }, 'Enter a four-digit model year'],
  [{ specs: specsToForm({ doors: 'four' }) }, 'Enter a number from 1 to 10'],
  [{ description: 'x'.repeat(4_001) }, 'Use at most 4,000 characters'],
])('names what is wrong in case %#', (typed, message) => {
  const { error } = vehicleFormSchema.safeParse({ ...TYPED, ...typed });
  expect(error.issues[0].message).toBe(message);
});

test('an untouched form changes nothing', () => {
  fc.assert(
    fc.property(anySaved, car => {
      expect(edit(car, {})).toBeNull();
    }),
  );
});

test('saving a form gives the car that it shows', () => {
  fc.assert(
    fc.property(anySaved, anySaved, (before, wanted) => {
      const form = toEditForm(wanted, clock.timeZone);
      const { vehicle } = patchVehicle(before, edit(before, form) ?? {}, clock);
      expect(toEditForm(vehicle, clock.timeZone)).toEqual(form);
    }),
  );
});

test('sends only what changed, with what the user saw there', () => {
  const car = saved({ specs: { body: 'SUV', seats: 5 } });
  expect(
    edit(car, {
      priceCents: '19k',
      specs: specsToForm({ body: 'SUV', seats: 7 }),
    }),
  ).toEqual({
    priceCents: 1_900_000,
    specs: { seats: 7 },
    base: { priceCents: 1_950_000, specs: { seats: 5 } },
  });
});

test('a sale keeps its moment unless another day is picked', () => {
  const car = saved({ status: 'sold', soldAt: '2024-03-11T04:30:00.000Z' });
  expect(edit(car, { soldPriceCents: '18,000' })).not.toHaveProperty('soldAt');
  expect(
    dayOf(edit(car, { soldAt: '2024-03-11' }).soldAt, clock.timeZone),
  ).toBe('2024-03-11');
});

test('splits a typed list of features, in the spelling of the checklist', () => {
  expect(readFeatures(' SUNROOF,7,500 lb hitch; new tires,, ')).toEqual([
    'Sunroof',
    '7,500 lb hitch',
    'new tires',
  ]);
});

test.each([
  ['Lunar Silver Metallic', SWATCHES.Silver],
  ['GREY', SWATCHES.Gray],
  ['Obsidian Blue Pearl', SWATCHES.Blue],
  ['Red/Black', SWATCHES.Red],
  ['Titanium', undefined],
])('finds the swatch for %s', (name, swatch) => {
  expect(swatchFor(name)).toBe(swatch);
});
