import { Client } from 'pg';
import { LIMITS } from '@lotlight/domain/limits';
import { LIVE_HEARTBEAT_SECONDS, type LiveChange } from '@lotlight/domain/live';
import type { Member } from '../auth/identify';
import type { Context } from '../context';
import { LIVE_CHANNEL } from './announce';

export interface Watcher {
  member: Member;
  tell(change: LiveChange): void;
  keepAlive(): void;
  end(): void;
}

/**
 * Passes the database's announcements to this instance's open apps, over one
 * connection. When that drops, every stream is ended: the apps then reconnect,
 * which listens anew, and they catch up on what they missed.
 */
export function createHub({ settings, log }: Context) {
  const watchers = new Set<Watcher>();
  let listener: { client: Client; ready: Promise<unknown> } | undefined;

  function deliver(payload = '') {
    const { dealershipId, ...change }: LiveChange & { dealershipId?: string } =
      JSON.parse(payload);
    for (const watcher of watchers) {
      const { member } = watcher;
      if (dealershipId && dealershipId !== member.dealershipId) {
        continue;
      }
      if (change.topic !== 'access') {
        if (change.topic === 'vehicles' || member.permissions.workLeads) {
          watcher.tell(change);
        }
      } else if (!change.id || change.id === member.userId) {
        // Reconnecting takes the app through the access check again.
        watcher.tell(change);
        watcher.end();
      }
    }
  }

  async function hangUp(client = listener?.client) {
    if (client && client === listener?.client) {
      listener = undefined;
      watchers.forEach(watcher => watcher.end());
      await client.end();
    }
  }

  function lose(client: Client, err: unknown) {
    log.warn({ err }, 'live updates interrupted');
    void hangUp(client);
  }

  function listen() {
    const client = new Client({
      connectionString: settings.DATABASE_URL,
      application_name: LIVE_CHANNEL,
      connectionTimeoutMillis: LIMITS.databaseConnectSeconds * 1_000,
      query_timeout: LIMITS.databaseConnectSeconds * 1_000,
    });
    client.on('notification', ({ payload }) => deliver(payload));
    client.on('error', error => lose(client, error));
    const ready = client
      .connect()
      .then(() => client.query(`listen ${LIVE_CHANNEL}`));
    ready.catch(error => lose(client, error));
    return { client, ready };
  }

  const heartbeat = setInterval(() => {
    const client = listener?.client;
    client?.query('select').catch(error => lose(client, error));
    watchers.forEach(watcher => watcher.keepAlive());
  }, LIVE_HEARTBEAT_SECONDS * 1_000).unref();

  return {
    watchers,
    /** Settles once announcements are being heard. */
    listening: () => (listener ??= listen()).ready,
    async close() {
      clearInterval(heartbeat);
      await hangUp();
    },
  };
}
