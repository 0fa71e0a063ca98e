import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { DatabaseError, Pool, TypeOverrides, types } from 'pg';
import type { Logger } from 'pino';
import type { Settings } from '../settings';
import type { Tables } from './schema';

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

// Rows come out as the API sends them: numbers, ISO timestamps and plain days.
const apiTypes = new TypeOverrides();
apiTypes.setTypeParser(types.builtins.INT8, Number);
apiTypes.setTypeParser(types.builtins.NUMERIC, Number);
apiTypes.setTypeParser(types.builtins.DATE, String);
apiTypes.setTypeParser(types.builtins.TIMESTAMPTZ, value =>
  new Date(value).toISOString(),
);

export function connect(settings: Settings, log: Logger) {
  const pool = new Pool({
    connectionString: settings.DATABASE_URL,
    max: settings.DATABASE_CONNECTIONS,
    connectionTimeoutMillis: 5_000,
    keepAlive: true,
    types: apiTypes,
  });
  // Unheard, a dropped connection would end the process; the pool replaces it.
  const reportDrop = (err: Error) =>
    log.warn({ err }, 'database connection lost');
  pool.on('error', reportDrop);
  pool.on('connect', client => client.on('error', reportDrop));

  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { db, pool };
}

export const violates = (error: unknown, constraint: string) =>
  error instanceof DatabaseError && error.constraint === constraint;
