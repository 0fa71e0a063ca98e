import { createHash } from 'node:crypto';
import { cleanCell, oneLine } from '../cells/text';
import { currencyIn, distanceUnitIn } from '../cells/units';
import type { Field } from '../fields';
import type { Row } from '../file/table';
import { detectFields } from './detectFields';
import { findHeader } from './header';
import { normalizeHeading } from './heading';

export interface Column {
  heading: string;
  field: Field | null;
  examples: string[];
}

export interface Layout {
  header: Row | undefined;
  columns: Column[];
  /** The rows below the header. */
  rows: Row[];
  /** The same for every export of one report, so choices can be remembered. */
  signature: string;
}

const SAMPLED_ROWS = 50;
const EXAMPLES = 3;
const SHOWN_LENGTH = 80;

/** By column, if this is a row of units such as "CAD" and "km" under the header. */
const unitsIn = (cells: string[]) =>
  cells.some(cell => /\d/.test(cell))
    ? []
    : cells.map(
        cell =>
          !cell.trim().includes(' ') &&
          (distanceUnitIn(cell) ?? currencyIn(cell)),
      );

const shown = (text: string) => text.slice(0, SHOWN_LENGTH).toWellFormed();

export function detectLayout(allRows: Row[]): Layout {
  const header = findHeader(allRows);
  const below = header ? allRows.slice(allRows.indexOf(header) + 1) : allRows;
  const units = header ? unitsIn(below[0]?.cells ?? []) : [];
  const rows = units.some(Boolean) ? below.slice(1) : below;
  const sampled = rows.slice(0, SAMPLED_ROWS).map(row => row.cells);
  const width =
    header?.cells.length ?? Math.max(0, ...sampled.map(cells => cells.length));
  const samples = Array.from({ length: width }, (_, index) =>
    sampled.map(cells => cleanCell(cells[index] ?? '')).filter(Boolean),
  );
  const names = header?.cells ?? [];
  const fields = detectFields(names, samples);

  const formatHeading = (index: number) => {
    const name =
      shown(oneLine(cleanCell(names[index] ?? ''))) || `Column ${index + 1}`;
    return units[index] ? `${name} (${units[index]})` : name;
  };

  return {
    header,
    rows,
    columns: samples.map((cells, index) => ({
      heading: formatHeading(index),
      field: fields[index] ?? null,
      examples: [...new Set(cells)].slice(0, EXAMPLES).map(shown),
    })),
    signature: createHash('sha256')
      .update(
        JSON.stringify(header ? header.cells.map(normalizeHeading) : [fields]),
      )
      .digest('base64url'),
  };
}
