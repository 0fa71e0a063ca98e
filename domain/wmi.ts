import { wmiOf } from './vin';
import table from './wmiTable.json';

/** Every make that has registered a road vehicle with NHTSA, in order. */
export const ALL_MAKES = Object.keys(table);

/** None for an unknown WMI, several for one that makes share. */
export function makesForVin(vin: string): string[] {
  const wmi = wmiOf(vin);
  return Object.entries(table)
    .filter(([, codes]) => codes.split(' ').includes(wmi))
    .map(([make]) => make);
}
