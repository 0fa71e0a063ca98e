import type { Specs, Vehicle } from '@lotlight/domain/vehicle';
import type { Candidates } from './candidates';
import type { Variant } from './options';
import { distinct, preferring, transmissionKind } from './vocabulary';

/** A car of the same VIN pattern that the dealership entered earlier. */
export type Sibling = Pick<Vehicle, 'model' | 'trim' | 'specs'>;

const NOTHING_KNOWN: Candidates = {
  body: [],
  engine: [],
  fuel: [],
  transmission: [],
  drive: [],
  doors: [],
  seats: [],
};

const nameOf = ({ model, trim }: Variant | Sibling) =>
  `${model} ${trim}`.toLowerCase();

/** Staff's entries settle what the tables leave open, and overrule nothing. */
const narrowed = <T>(allowed: T[], entered: T[]) =>
  allowed.length === 1 || entered.length === 0 ? allowed : entered;

function informed(variant: Variant, siblings: Sibling[]): Variant {
  const entered = <Key extends keyof Specs>(key: Key) =>
    distinct(
      preferring(
        siblings.filter(car => car.specs[key]),
        car => nameOf(car) === nameOf(variant),
      ).flatMap(car => car.specs[key] ?? []),
    );
  const { body, engine, fuel, transmission, drive, doors } = variant.candidates;
  // Few VINs tell a manual from an automatic, so a sibling's proves nothing.
  const comesAsBoth = distinct(transmission.map(transmissionKind)).length > 1;
  return {
    ...variant,
    candidates: {
      body: narrowed(body, entered('body')),
      engine: narrowed(engine, entered('engine')),
      fuel: narrowed(fuel, entered('fuel')),
      transmission: comesAsBoth
        ? distinct([...entered('transmission'), ...transmission])
        : narrowed(transmission, entered('transmission')),
      drive: narrowed(drive, entered('drive')),
      doors: narrowed(doors, entered('doors')),
      seats: entered('seats'),
    },
  };
}

/** Puts the trims that the dealership has had first, and fills open specs. */
export function withSiblings(
  variants: Variant[],
  siblings: Sibling[],
): Variant[] {
  const stocked = siblings.map(
    car =>
      variants.find(variant => nameOf(variant) === nameOf(car)) ?? {
        model: car.model,
        trim: car.trim,
        candidates:
          (variants.length === 1 && variants[0]?.candidates) || NOTHING_KNOWN,
      },
  );
  const all = [
    ...stocked.filter(({ trim }) => trim || variants.length === 0),
    ...variants,
  ];
  const byName = new Map(all.map(variant => [nameOf(variant), variant]));
  return [...byName.values()].map(variant => informed(variant, siblings));
}
