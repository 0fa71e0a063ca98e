import { LIMITS } from '@lotlight/domain/limits';
import { readCount } from '../cells/amounts';
import { featureList } from '../cells/features';
import { paragraphs, shorten } from '../cells/text';
import { engineFrom, SPEC_WORDING } from '../cells/wording';
import type { RowReader } from './RowReader';

/** Google's vehicle feed uses its `engine` column for the fuel type. */
const FUEL_TYPE = /^(gas(oline)?|petrol|diesel|hybrid)$/i;

/** Keeps an engine description unchanged; joins a bare size with the cylinders. */
function readEngine(row: RowReader) {
  const written = row.line('engine', text => text.replace(FUEL_TYPE, ''));
  if (written && (row.habits.verbatim || !engineFrom(written))) {
    return written;
  }
  const size = written ?? row.line('displacement');
  return engineFrom(size, row.line('cylinders')) || undefined;
}

export function specsOf(row: RowReader) {
  const count = (field: 'doors' | 'seats') =>
    row.read(field, text => readCount(text, LIMITS[field]), row.notes);
  return {
    body: row.line('body', SPEC_WORDING.body),
    engine: readEngine(row),
    fuel: row.line('fuel', SPEC_WORDING.fuel),
    transmission: row.line('transmission', SPEC_WORDING.transmission),
    drive: row.line('drive', SPEC_WORDING.drive),
    doors: count('doors'),
    seats: count('seats'),
  };
}

export function featuresOf(row: RowReader) {
  const features = row.read(
    'features',
    text => {
      const items = row.habits.verbatim
        ? text
            .split('\n')
            .map(item => item.trim())
            .filter(Boolean)
        : featureList(paragraphs(text));
      return items.length > 0
        ? { value: [...new Set(items)] }
        : {
            problem: "the text isn't a list with separators, so it is left out",
          };
    },
    row.notes,
  );
  if (features && features.length > LIMITS.features) {
    row.notes.push(`Only the first ${LIMITS.features} features are kept`);
  }
  return features
    ?.slice(0, LIMITS.features)
    .map(feature => shorten(feature, LIMITS.featureLength));
}
