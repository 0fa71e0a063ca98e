import type { Model } from './models';
import { preferring } from './vocabulary';

/** How the EPA names a vehicle. */
interface Listed {
  model: string;
  baseModel: string;
}

const wordsOf = (name: string) =>
  name
    .toLowerCase()
    .replace('&', 'and')
    .match(/[a-z]+|\d+/g) ?? [];

const spelled = (name: string) => wordsOf(name).join('');

/** The EPA listed Ram's trucks under Dodge for two more years. */
export const makeKey = (make: string) =>
  make === 'Ram' ? 'dodge' : (wordsOf(make)[0] ?? '');

/** The word at which `text` spells `name`, as "F150 Pickup" does "F-150", or -1. */
function positionOf(name: string, text: string): number {
  const wanted = spelled(name);
  const words = wordsOf(text);
  return words.findIndex((_, start) => {
    let run = '';
    for (
      let at = start;
      at < words.length && run.length < wanted.length;
      at++
    ) {
      run += words[at];
    }
    return run === wanted;
  });
}

function namesOf({ make, name, filedName }: Model): string[] {
  const short = filedName
    .replace(make, '')
    .replace(/^M-/, 'ML-')
    .replace('-Class', '');
  return [
    name,
    filedName,
    make === 'Saturn' ? short.replace(/\d$/, '') : short,
  ].filter(spelled);
}

/** The EPA's entries that are this model and trim, among those that `fit`. */
export function namesakesOf<T extends Listed>(
  lineup: T[],
  model: Model,
  trim: string,
  fit: (entry: T) => boolean,
): T[] {
  const names = [...new Set(namesOf(model))];
  const spellings = names.map(spelled);
  const isFamily = (entry: T) => spellings.includes(spelled(entry.baseModel));
  const kinships = [
    (entry: T) =>
      isFamily(entry) ||
      names.some(name => positionOf(name, entry.model) === 0),
    (entry: T) => names.some(name => positionOf(name, entry.model) > 0),
    // A longer version is often listed only under its parent: "Yukon XL".
    (entry: T) => positionOf(entry.baseModel, model.name) === 0,
  ];
  // Names decide before engines do, or a missing engine would find another car.
  const isKin = kinships.find(test => lineup.some(test));
  const designation = /^[A-Z]{0,3} ?\d{2,3}[a-z]?\b/i.exec(trim)?.[0] ?? '';
  return [
    (entry: T) => positionOf(designation, entry.model) >= 0,
    isFamily,
  ].reduce(
    (left, test) => preferring(left, test),
    isKin ? lineup.filter(fit).filter(isKin) : [],
  );
}
