import { searchWords } from '@lotlight/domain/search';
import {
  SWATCH_SYNONYMS,
  SWATCHES,
  type SwatchName,
} from '../constants/vehicleChoices';

const NAMES = Object.keys(SWATCHES) as SwatchName[];

/** The swatch for a colour as it was typed: "Lunar Silver Metallic" is silver. */
export function swatchFor(colorName: string): string | undefined {
  const words = searchWords(colorName.replace(/[/-]/g, ' '));
  const [name] = [
    ...words.flatMap(word =>
      NAMES.filter(known => known.toLowerCase() === word),
    ),
    ...words.flatMap(word =>
      NAMES.filter(known => SWATCH_SYNONYMS[known]?.includes(word)),
    ),
  ];
  return name && SWATCHES[name];
}
