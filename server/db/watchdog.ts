import { Socket } from 'node:net';
import { Client, DatabaseError, type ClientConfig } from 'pg';
import { LIMITS } from '@lotlight/domain/limits';

const CHECK_EVERY_MS = 500;

/** A connection that knows how long it has waited for an answer without hearing a byte. */
export class WatchedClient extends Client {
  /** PostgreSQL's process for this connection. */
  pid = 0;
  private readonly socket: Socket;
  private wait?: { since: number; bytesRead: number };

  constructor(config?: ClientConfig) {
    const socket = new Socket();
    super({ ...config, stream: () => socket });
    this.socket = socket;
    this.on('drain', () => (this.wait = undefined));
  }

  override query(...args: unknown[]) {
    this.wait ??= this.startWait();
    return Reflect.apply(super.query, this, args);
  }

  private startWait() {
    return { since: performance.now(), bytesRead: this.socket.bytesRead };
  }

  isSilent() {
    if (this.wait && this.wait.bytesRead !== this.socket.bytesRead) {
      this.wait = this.startWait();
    }
    const since = this.wait?.since ?? Infinity;
    return performance.now() - since > LIMITS.silentDatabaseSeconds * 1_000;
  }

  drop() {
    this.socket.destroy(
      new Error('Connection terminated: the database stopped answering'),
    );
  }
}

/** Which of these processes are busy with a statement, or have only just answered. */
async function stillWorking(config: ClientConfig, pids: number[]) {
  const probe = new Client({
    ...config,
    query_timeout: config.connectionTimeoutMillis,
  });
  probe.on('error', () => {});
  try {
    await probe.connect();
    const { rows } = await probe.query<{ pid: number }>(
      `select pid from pg_stat_activity where pid = any($1)
       and (state not like 'idle%' or state_change > now() - interval '2 s')`,
      [pids],
    );
    return rows.map(row => row.pid);
  } catch (error) {
    // A database that refuses one more connection may well be serving the others.
    return error instanceof DatabaseError ? pids : [];
  } finally {
    void probe.end();
  }
}

/**
 * A lost network or a failover leaves connections open and silent for many minutes.
 * A time limit cannot tell that from a migration or a wait for a lock, so this asks
 * the database over a new connection, and drops the ones that it is not working for.
 */
export function startWatchdog(config: ClientConfig) {
  const clients = new Set<WatchedClient>();
  let isAsking = false;

  async function check() {
    const silent = [...clients].filter(client => client.isSilent());
    if (silent.length === 0 || isAsking) {
      return;
    }
    isAsking = true;
    const working = await stillWorking(
      config,
      silent.map(client => client.pid),
    );
    isAsking = false;
    silent
      .filter(client => client.isSilent() && !working.includes(client.pid))
      .forEach(client => client.drop());
  }
  const timer = setInterval(check, CHECK_EVERY_MS).unref();

  return {
    async watch(client: WatchedClient) {
      clients.add(client);
      client.once('end', () => clients.delete(client));
      const { rows } = await client.query('select pg_backend_pid() as pid');
      client.pid = rows[0].pid;
    },
    stop: () => clearInterval(timer),
  };
}
