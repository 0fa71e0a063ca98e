import type { VehicleStatus } from '@lotlight/domain/vehicle';
import {
  translate,
  type Drive,
  type Fuel,
  type Glossary,
} from '../../catalog/decoder/vocabulary';
import { calmName } from './names';

const NOT_SAID = /^(other|new|used|pre-?owned|certified|cpo|car|[nu]|\d+)$/i;

const BODIES: Glossary<string> = [
  [/^(sport utility( vehicle.*)?|cuv)$/i, 'SUV'],
  [/^pick-? ?up( truck)?$/i, 'Pickup'],
];

const FUELS: Glossary<Fuel> = [
  [/plug.?in|phev/i, 'Plug-in Hybrid'],
  [/(?<!mild.{0,10})hybrid|gas(oline)? ?\/ ?electric/i, 'Hybrid'],
  [/flex|e-?85/i, 'Flex Fuel'],
  [/^diesel/i, 'Diesel'],
  [/^electric(ity)?( fuel.*)?$|^b?ev$/i, 'Electric'],
  [/^gas(oline)?( fuel)?$|unleaded/i, 'Gasoline'],
];

const DRIVES: Glossary<Drive | '2WD'> = [
  [/^(all.?wheel( drive)?)$/i, 'AWD'],
  [/^(4x4|4wd|(4|four).?wheel( drive)?)$/i, '4WD'],
  [/^(4x2|2wd|(2|two).?wheel( drive)?)$/i, '2WD'],
  [/^front(.?wheel( drive)?)?$/i, 'FWD'],
  [/^rear(.?wheel( drive)?)?$/i, 'RWD'],
];

const TRANSMISSIONS: Glossary<string> = [
  [/^(a|a\/?t|auto)$/i, 'Automatic'],
  [/^(m|m\/?t|man)$/i, 'Manual'],
];

const wordedBy = (glossary: Glossary<string>) => (cell: string) => {
  const text = cell
    .replace(/ ?\(null\)/i, '')
    .replaceAll('_', ' ')
    .trim();
  return NOT_SAID.test(text)
    ? ''
    : (translate(glossary, text) ?? calmName(text));
};

/** A spec in the words that decoded VINs use, or as written if it has none. */
export const SPEC_WORDING = {
  body: wordedBy(BODIES),
  fuel: wordedBy(FUELS),
  drive: wordedBy(DRIVES),
  transmission: wordedBy(TRANSMISSIONS),
};

/** "3.6L 6-Cylinder", from a size in litres or cc and a count. */
export function engineFrom(size = '', cylinders = ''): string {
  const amount = Number(
    /^(\d+(?:[.,]\d\d?)?) ?(?:l|lit\w+|cc)?$/i
      .exec(size)?.[1]
      ?.replace(',', '.'),
  );
  const litres = amount >= 600 ? amount / 1000 : amount;
  const count = Number(/\d+/.exec(cylinders)?.[0]);
  return [
    litres > 0 && litres < 20 && `${litres.toFixed(1)}L`,
    count > 0 && count <= 16 && `${count}-Cylinder`,
  ]
    .filter(Boolean)
    .join(' ');
}

// A single letter is never read: "S" is "sold" in one system, "stock" in another.
const STATUSES: Glossary<VehicleStatus> = [
  [/^(sold|delivered|wholesaled|retailed)\b/i, 'sold'],
  [
    /^((sale|deal) )?pending( (sale|deal))?\W*$|^(deposit|reserved|(on )?hold)\b/i,
    'pending',
  ],
  [
    /^(avail(able)?|in.?(stock|inventory)|active|for.?sale|on (the )?lot|unsold)\b/i,
    'available',
  ],
];

export const statusNamed = (text: string) => translate(STATUSES, text);

/** Many systems use their "Status" column for new or used. */
export const namesCondition = (text: string) => NOT_SAID.test(text);
