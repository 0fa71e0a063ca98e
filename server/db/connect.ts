import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import {
  DatabaseError,
  Pool,
  TypeOverrides,
  types,
  type ClientConfig,
  type PoolConfig,
} from 'pg';
import type { Logger } from 'pino';
import { LIMITS } from '@lotlight/domain/limits';
import type { Settings } from '../settings';
import { PENDING_LIST_SETTING } from './pendingList';
import { READ_SETTINGS, readerOn } from './reader';
import type { Tables } from './schema';
import { startWatchdog, WatchedClient } from './watchdog';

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

// PostgreSQL frees the locks of a server that vanished, instead of waiting two hours.
const lapseSettings = () => [
  `idle_in_transaction_session_timeout='${LIMITS.idleTransactionSeconds}s'`,
  'tcp_keepalives_idle=15',
  'tcp_keepalives_interval=5',
  'tcp_keepalives_count=3',
];

export function connect(settings: Settings, log: Logger) {
  const config: ClientConfig = {
    connectionString: settings.DATABASE_URL,
    connectionTimeoutMillis: LIMITS.databaseConnectSeconds * 1_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 15_000,
    types: apiTypes,
  };
  const watchdog = startWatchdog(config);

  function openPool(options: PoolConfig, ownSettings: string[] = []) {
    const sessionSettings = [
      ...lapseSettings(),
      PENDING_LIST_SETTING,
      ...ownSettings,
    ];
    // Unheard, a dropped connection would end the process; the pool replaces it.
    const reportDrop = (err: Error) =>
      log.warn({ err }, 'database connection lost');
    return new Pool({
      ...config,
      ...options,
      Client: WatchedClient,
      async onConnect(client) {
        await watchdog.watch(client as WatchedClient);
        await client.query(
          sessionSettings.map(setting => `set ${setting}`).join(';'),
        );
      },
    })
      .on('connect', client => client.on('error', reportDrop))
      .on('error', () => {});
  }

  const pool = openPool({ max: settings.DATABASE_CONNECTIONS });
  const readers = openPool({ max: 4, pipeline: true }, READ_SETTINGS);
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  const close = async () => {
    await Promise.all([pool.end(), readers.end()]);
    watchdog.stop();
  };
  return { db, pool, read: readerOn(readers), close };
}

export const violates = (error: unknown, constraint: string) =>
  error instanceof DatabaseError && error.constraint === constraint;
