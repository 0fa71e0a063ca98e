import { across, type Build } from './builds';
import type { Clues } from './clues';
import { translate, type Glossary } from './vocabulary';

type Engine = Pick<Build, 'litres' | 'cylinders' | 'boost'>;

/**
 * For makers who file no layout, read from "2014 Infiniti QX60 3.5L 6".
 * An empty layout marks cars that were built in more than one.
 */
const LAYOUTS: Glossary<string> = [
  [/^198|Bentley|Bugatti|Volkswagen.* 8$| RX-[78] /, ''],
  [/ (8|10)$/, 'V'],
  [/ [35]$/, 'I'],
  [/(Subaru|FR-S| (GR)?86 |9-2X|Porsche (911|718|Boxster|Cayman)).*[46]$/, 'H'],
  [/ 4$|BMW.* 6$/, 'I'],
  [/Jaguar|Mercedes-Benz|Aston Martin/, ''],
  [/ (3\.[13-8]|4\.3)L 6$/, 'V'],
  [/(Acura|Audi|Honda|Hyundai|Infiniti|Kia|Mitsubishi|Nissan).* 6$/, 'V'],
];

function engineName(
  { litres, cylinders, boost }: Engine,
  clues: Clues,
): string {
  const size = litres && `${litres.toFixed(1)}L`;
  const layout =
    clues.layout ?? translate(LAYOUTS, `${clues.title} ${size} ${cylinders}`);
  const block = layout ? `${layout}${cylinders}` : `${cylinders}-Cylinder`;
  return [size, layout === 'Rotary' ? layout : cylinders && block, boost]
    .filter(Boolean)
    .join(' ');
}

export const withoutBoost = (engine: string) =>
  engine.replace(/ (Turbo|Supercharged)$/, '');

const MOTOR = 'Electric Motor';

export function enginesOf(clues: Clues, builds: Build[]): string[] {
  const { litres = null, cylinders = null, turbo, fuel } = clues;
  if (builds.length > 0) {
    return across(builds, build =>
      build.litres ? engineName(build, clues) : MOTOR,
    );
  }
  if (litres || cylinders) {
    return [
      engineName({ litres, cylinders, boost: turbo ? 'Turbo' : null }, clues),
    ];
  }
  return fuel === 'Electric' ? [MOTOR] : [];
}
