import { wmiOf } from './vin';
import table from './wmiTable.json';

/** Every make that has registered a road vehicle with NHTSA, in order. */
export const ALL_MAKES = Object.keys(table);

function indexMakesByWmi() {
  const index = new Map<string, string[]>();
  for (const [make, codes] of Object.entries(table)) {
    for (const wmi of codes.split(' ')) {
      index.set(wmi, [...(index.get(wmi) ?? []), make]);
    }
  }
  return index;
}

// Built on first use, which keeps it out of the app's startup.
let makesByWmi: Map<string, string[]> | undefined;

/** None for an unknown WMI, several for one that makes share. */
export function makesForVin(vin: string): string[] {
  makesByWmi ??= indexMakesByWmi();
  return [...(makesByWmi.get(wmiOf(vin)) ?? [])];
}
