import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { DatabaseError, Pool, TypeOverrides, types, type PoolConfig } from 'pg';
import type { Logger } from 'pino';
import type { Settings } from '../settings';
import { fixPlans, readerOn } from './reader';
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

function openPool(settings: Settings, log: Logger, extra: PoolConfig = {}) {
  const pool = new Pool({
    connectionString: settings.DATABASE_URL,
    max: settings.DATABASE_CONNECTIONS,
    connectionTimeoutMillis: 5_000,
    keepAlive: true,
    types: apiTypes,
    ...extra,
  });
  // Unheard, a dropped connection would end the process; the pool replaces it.
  const reportDrop = (err: Error) =>
    log.warn({ err }, 'database connection lost');
  pool.on('error', reportDrop);
  pool.on('connect', client => client.on('error', reportDrop));
  return pool;
}

export function connect(settings: Settings, log: Logger) {
  const pool = openPool(settings, log);
  const readers = openPool(settings, log, {
    max: 4,
    pipeline: true,
    onConnect: fixPlans,
  });
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  const close = async () => {
    await Promise.all([pool.end(), readers.end()]);
  };
  return { db, pool, read: readerOn(readers), close };
}

export const violates = (error: unknown, constraint: string) =>
  error instanceof DatabaseError && error.constraint === constraint;
