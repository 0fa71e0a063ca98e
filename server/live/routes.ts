import { PassThrough } from 'node:stream';
import { forbidden, Refusal } from '@lotlight/domain/errors';
import { LIMITS } from '@lotlight/domain/limits';
import type { Member } from '../auth/identify';
import type { Db } from '../db/connect';
import type { Routes } from '../http/routes';
import { createHub, type Watcher } from './hub';

function openStream(member: Member, watchers: Set<Watcher>) {
  const stream = new PassThrough();
  const endsAt = Date.now() + LIMITS.liveStreamMinutes * 60_000;
  const write = (text: string) => {
    // An app that stopped reading is dropped rather than buffered for.
    if (!stream.write(`${text}\n\n`)) {
      watchers.delete(watcher);
      stream.destroy();
    }
  };
  const watcher: Watcher = {
    member,
    tell: change => write(`data: ${JSON.stringify(change)}`),
    keepAlive: () => (Date.now() < endsAt ? write(':') : watcher.end()),
    end() {
      watchers.delete(watcher);
      stream.end();
    },
  };
  stream.on('close', () => watchers.delete(watcher));
  watchers.add(watcher);
  write(': listening');
  return stream;
}

/** Throws if the session, the membership or `workLeads` is no longer as in `member`. */
async function assertAccessUnchanged(db: Db, member: Member) {
  await db
    .selectFrom('sessions')
    .innerJoin('memberships', 'memberships.userId', 'sessions.userId')
    .select('sessions.id')
    .where('sessions.id', '=', member.sessionId)
    .where('dealershipId', '=', member.dealershipId)
    .where('workLeads', '=', member.permissions.workLeads)
    .executeTakeFirstOrThrow(forbidden);
}

export const liveRoutes: Routes = async (app, context) => {
  const hub = createHub(context);
  let isClosing = false;
  app.addHook('preClose', () => {
    isClosing = true;
    return hub.close();
  });

  app.get(
    '/live',
    {
      config: { access: 'member' },
      exposeHeadRoute: false,
      schema: {
        summary: 'Server-sent events that name the cars and leads that change',
        answerType: 'text/event-stream',
      },
    },
    async (request, reply) => {
      if (!isClosing) {
        await hub.listening();
      }
      if (isClosing) {
        throw new Refusal('unavailable', 'The server is restarting');
      }
      const stream = openStream(request.member, hub.watchers);
      try {
        // A revocation between the access check and the subscription was not delivered.
        await assertAccessUnchanged(context.db, request.member);
      } catch (error) {
        stream.destroy();
        throw error;
      }
      return reply
        .type('text/event-stream')
        .header('cache-control', 'no-store, no-transform')
        .header('x-accel-buffering', 'no')
        .header('connection', 'close')
        .send(stream);
    },
  );
};
