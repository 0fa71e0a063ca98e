import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';
import { explainUnreachable } from '../server/db/unreachable';

const serverUrl =
  process.env.DATABASE_URL ||
  `postgres://${userInfo().username}@127.0.0.1:5432/postgres`;

/** The address of another database on the same PostgreSQL server. */
export function databaseUrl(name: string) {
  const url = new URL(serverUrl);
  url.pathname = name;
  return url.href;
}

async function onServer(statement: string, values: string[] = []) {
  const client = new Client(databaseUrl('postgres'));
  await client.connect().catch(explainUnreachable);
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

export async function createDatabase(name: string, template = 'template0') {
  await onServer(
    `create database ${escapeIdentifier(name)} template ${escapeIdentifier(template)} encoding 'UTF8'`,
  );
  return databaseUrl(name);
}

export async function dropDatabase(name: string) {
  await onServer(
    `drop database if exists ${escapeIdentifier(name)} with (force)`,
  );
}

/** Set last, so that a seed that was interrupted starts again. */
export async function markSeeded(name: string) {
  await onServer(`comment on database ${escapeIdentifier(name)} is 'seeded'`);
}

export async function isSeeded(name: string) {
  const { rowCount } = await onServer(
    "select from pg_database where datname = $1 and shobj_description(oid, 'pg_database') = 'seeded'",
    [name],
  );
  return rowCount === 1;
}
