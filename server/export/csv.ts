import type { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import Papa from 'papaparse';

export type Cell = string | number | null;

/** Tells Excel that the file is UTF-8. */
export const BYTE_ORDER_MARK = '\ufeff';

// Text that already has apostrophes there gets one more, so removing one is exact.
const FORMULA = /^'*[=+\-@\t\r＝＋－＠]/;

/** A cell that starts like a formula is written after an apostrophe. */
export const csvLines = (rows: Cell[][]) =>
  `${Papa.unparse(rows, { escapeFormulae: FORMULA, quotes: cell => /[;\t]/.test(cell) })}\r\n`;

export const unguardFormula = (cell: string) =>
  cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;

export const sendCsv = (
  reply: FastifyReply,
  name: string,
  content: string | Readable,
) =>
  reply
    .type('text/csv; charset=utf-8')
    .header(
      'content-disposition',
      `attachment; filename="lotlight-${name}.csv"`,
    )
    .send(content);
