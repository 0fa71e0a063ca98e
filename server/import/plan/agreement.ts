import type { Specs } from '@lotlight/domain/vehicle';
import { squash } from '../cells/names';

/** Whether two wordings can mean the same, so that only real conflicts are reported. */
export type Agreement = (inFile: string, inTables: string) => boolean;

/** "F150 SuperCrew" and "F-150" are one model under two names. */
export const shareAName: Agreement = (a, b) => {
  const holds = (name: string, other: string) =>
    other.split(' ').some(word => squash(name).includes(squash(word)));
  return holds(a, b) || holds(b, a);
};

/** Compares only the part that both state, such as an engine's litres. */
const sameIn =
  (...parts: RegExp[]): Agreement =>
  (a, b) =>
    parts.every(part => {
      const [inA, inB] = [a, b].map(text => part.exec(text)?.[0].toLowerCase());
      return !inA || !inB || inA === inB;
    });

/** Two wordings agree unless they fall into different ones of these kinds. */
const sameKind =
  (...kinds: RegExp[]): Agreement =>
  (a, b) => {
    const [ofA, ofB] = [a, b].map(text => kinds.find(kind => kind.test(text)));
    return !ofA || !ofB || ofA === ofB;
  };

export const AGREEMENTS: Record<keyof Specs, Agreement> = {
  body: sameKind(
    /convertible/i,
    /pickup|truck|cab/i,
    /van/i,
    /suv|wagon|hatch/i,
    /sedan/i,
    /coupe/i,
  ),
  engine: sameIn(/\d\.\d(?= ?l)/i, /(?<=\b[vihw]-?)\d+\b|\d+(?=.cyl)/i),
  fuel: sameKind(/diesel/i, /gas|flex|hybrid/i, /electric/i),
  transmission: sameKind(/auto|cvt|variable|clutch/i, /manual/i),
  drive: sameKind(/[a4]wd/i, /[fr2]wd/i),
  // Some count a hatch as a door.
  doors: (a, b) => Math.abs(Number(a) - Number(b)) <= 1,
  seats: (a, b) => a === b,
};
