import { sql } from 'kysely';

export const columnList = (columns: readonly string[], prefix = '') =>
  sql.join(columns.map(column => sql.ref(prefix + column)));

/** Any number of rows in one parameter, typed as the table's. */
export function buildRecordSet<T>(
  table: string,
  columns: readonly (keyof T & string)[],
  rows: T[],
) {
  const names = columns.map(
    key => [key, key.replace(/[A-Z]/g, '_$&').toLowerCase()] as const,
  );
  const records = rows.map(row => {
    const record: Record<string, unknown> = {};
    for (const [key, name] of names) {
      // PostgreSQL reads an omitted key as null, and has less to parse.
      record[name] = row[key] ?? undefined;
    }
    return record;
  });
  return sql`json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)})`;
}

export const insertRows = <T>(
  table: string,
  columns: readonly (keyof T & string)[],
  rows: T[],
) => sql`
  insert into ${sql.table(table)} (${columnList(columns)})
  select ${columnList(columns)} from ${buildRecordSet(table, columns, rows)}`;
