import { badgeOf } from './makes';
import type { Facts } from './patterns';

export interface Model {
  make: string;
  /** As dealers list it: "3 Series", "Silverado 2500HD". */
  name: string;
  /** As vPIC files it: "328i", "Silverado HD". */
  filedName: string;
  /** What a trim's name starts with, where that is the filed name. */
  trimPrefix: string;
}

const TONS: Record<string, string> = {
  '1/2': '1500',
  '3/4': '2500',
  1: '3500',
};

/** A truck's weight class, when its series and trim agree on one. */
function weightClass({ series = [], trim = [] }: Facts): string {
  const text = [series[0], trim[0]].join(' ');
  const numbers = text.match(/(?<!\d)[1-5]500(?!\d)/g);
  const tons = /(?<![\d/] ?)(1\/2|3\/4|1) ton/i.exec(text)?.[1];
  if (numbers) {
    return new Set(numbers).size === 1 ? numbers[0] : '';
  }
  return TONS[tons ?? ''] ?? '';
}

const SOLD_BY_WEIGHT =
  /^(Silverado|Sierra|C\/K|Express|Savana|Sprinter|Ram(?: Van| Wagon)?)( HD| LD| LTD| Limited| Chassis Cab)?$/;

function withWeightClass(name: string, facts: Facts): string {
  const [, family, suffix = ''] = SOLD_BY_WEIGHT.exec(name) ?? [];
  const weight = family && weightClass(facts);
  return weight ? `${family} ${weight}${suffix.replace(' HD', 'HD')}` : name;
}

const RENAMES: [RegExp, string][] = [
  [/ \(.*\)$| (MPV|Utility)$|^New (?=Range)/, ''],
  [/^(S-10|C\/K) Pickup$|^(Ariya) Hatchback$/, '$1$2'],
  [/^GMT-400$/, 'C/K'],
  [/^Corolla Matrix$/, 'Matrix'],
  [/^(GL[ABCES]|EQ[BES]|CLA)-Class/, '$1'],
];

function bmwSeries(filedName: string): string | undefined {
  const digit = /^M?([1-8])\d\d/.exec(filedName)?.[1];
  return digit && `${digit} Series`;
}

/** vPIC sometimes files siblings as one model: "Caravan/Grand Caravan". */
export function modelsOf(facts: Facts, year: number): Model[] {
  const [filed] = facts.model ?? [];
  const [parent] = facts.make ?? [];
  if (!filed || !parent) {
    return [];
  }
  const make = badgeOf(parent, filed, year);
  const withoutMake = (name: string) =>
    name.startsWith(`${make} `) ? name.slice(make.length + 1) : name;

  return filed.split(/, |(?<=\w{2}) ?\/ ?/).map(part => {
    const filedName = RENAMES.reduce(
      (name, [from, to]) => name.replace(from, to),
      part,
    );
    const series = make === 'BMW' ? bmwSeries(filedName) : undefined;
    return {
      make,
      name: series ?? withoutMake(withWeightClass(filedName, facts)),
      filedName: withoutMake(filedName),
      trimPrefix: series ? filedName : '',
    };
  });
}
