import { sql } from 'kysely';
import { invalidField } from '@lotlight/domain/errors';
import type { Db } from '../db/connect';

// Places only: abbreviations and offsets know no daylight saving.
const PLACE =
  '^((Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific|US|Canada)/|UTC$)';

export async function listTimeZones(db: Db) {
  const { rows } = await sql<{ name: string }>`
    select name from pg_timezone_names where name ~ ${PLACE} order by name`.execute(
    db,
  );
  return rows.map(({ name }) => name);
}

function isKnownToNode(timeZone: string) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

/** Days are worked out both here and in PostgreSQL, whose lists of zones can differ. */
export async function readTimeZone(db: Db, typed: string) {
  const wanted = typed.replaceAll(' ', '_').toLowerCase();
  const zone = (await listTimeZones(db)).find(
    name => name.toLowerCase() === wanted,
  );
  if (!zone || !isKnownToNode(zone)) {
    throw invalidField(
      'timeZone',
      `"${typed}" isn't a time zone name. Use one like America/Chicago`,
    );
  }
  return zone;
}
