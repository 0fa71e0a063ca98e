import { sql } from 'kysely';

/** An SQL expression for each field of an answer. Never built from input. */
export type Fields<T> = Record<keyof T, string>;

/** A timestamp as `Date.toISOString` writes it. */
export const isoText = (column: string) =>
  `to_char(${column} at time zone interval '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** The fields as one JSON object, so that Node passes rows on without reading them. */
export function jsonObject<T>(fields: Fields<T>) {
  const list = Object.entries(fields).map(
    ([name, expression]) => `${expression} as "${name}"`,
  );
  return sql.raw<T>(
    `(select row_to_json(answer.*) from (select ${list.join(', ')}) answer)`,
  );
}
