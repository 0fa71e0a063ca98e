import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { LIMITS } from '@lotlight/domain/limits';
import { startJobs } from '../../server/jobs/runner';
import { GENERAL_JOBS } from '../../server/jobs/tasks';
import { sweepPhotos } from '../../server/photos/sweep';
import { adf } from '../leads/messages';
import { eventually } from '../support/eventually';
import { expectedPhotoFiles, filesIn } from './support/contents';
import { startLink } from './support/link';
import { createProcessRig } from './support/processRig';
import { WRITES } from './support/writes';

const KILLS = Number(process.env.KILLS ?? 3);
const WRITERS = 8;
const KINDS = fc.sample(
  fc.noBias(fc.constantFrom(...Object.keys(WRITES))),
  1_000,
);
const LIVES = fc.sample(
  fc.noBias(
    fc.record({ writes: fc.integer({ min: 20, max: 60 }), thenMs: fc.nat(20) }),
  ),
  KILLS,
);

let rig;
beforeEach(async () => (rig = await createProcessRig()));
afterEach(async () => {
  await rig.close();
  jest.restoreAllMocks();
});

/** Someone who writes without pause, and sends an unanswered write again after the restart. */
function createWriter(member, run) {
  const latest = {};
  let unanswered;

  function nextWrite() {
    const number = ++run.count;
    const kind =
      ['car', 'lead'].find(first => !latest[first]) ??
      KINDS[number % KINDS.length];
    return { member, kind, number, carId: latest.car, leadId: latest.lead };
  }

  return async function writeTo(server, { onlyUnanswered = false } = {}) {
    const doors = await server.as(member);
    while (unanswered || !onlyUnanswered) {
      const write = (unanswered ??= nextWrite());
      const answer = await WRITES[write.kind]
        .send(doors, write)
        .catch(error => {
          if (!server.isKilled) {
            throw error;
          }
        });
      if (!answer) {
        run.interrupted += 1;
        return;
      }
      expect(answer.status).toBeLessThan(300);
      run.acknowledged.push({ ...write, answer: answer.body });
      latest[write.kind] = answer.body.id;
      unanswered = undefined;
    }
  };
}

async function killAfter({ writes, thenMs }, server, run) {
  const goal = run.acknowledged.length + writes;
  await eventually(
    () => expect(run.acknowledged.length).toBeGreaterThan(goal),
    60_000,
  );
  await sleep(thenMs);
  server.isKilled = true;
  await server.stop('SIGKILL');
}

/** Runs the queue, with a one-second heartbeat timeout, until `check` passes. */
async function runJobsUntil(check) {
  jest.replaceProperty(LIMITS, 'silentWorkerSeconds', 1);
  const jobs = await startJobs(rig.context, GENERAL_JOBS);
  await eventually(check, 120_000).finally(jobs.close);
}

test(
  `over ${KILLS} kills, every acknowledged write is there exactly once`,
  async () => {
    const { db } = rig;
    const run = { count: 0, interrupted: 0, acknowledged: [] };
    const members = await Promise.all(
      Array.from({ length: WRITERS }, () => rig.addMember()),
    );
    const writers = members.map(member => createWriter(member, run));
    for (const life of LIVES) {
      const doomed = await rig.spawn();
      await Promise.all([
        killAfter(life, doomed, run),
        ...writers.map(write => write(doomed)),
      ]);
    }
    const server = await rig.spawn();
    await Promise.all(
      writers.map(write => write(server, { onlyUnanswered: true })),
    );

    // As if the answer to the first write of each kind had been lost as well.
    for (const [kind, { send }] of Object.entries(WRITES).filter(
      ([name]) => name !== 'price',
    )) {
      const write = run.acknowledged.find(other => other.kind === kind);
      const { body } = await send(await server.as(write.member), write);
      expect([body.id, body.addedPath]).toEqual([
        write.answer.id,
        write.answer.addedPath,
      ]);
    }

    for (const write of run.acknowledged) {
      const rows = await WRITES[write.kind]
        .find(db, write)
        .selectAll()
        .execute();
      expect(`${rows.length} of ${write.kind} ${write.number}`).toMatch(
        /^1 of/,
      );
    }

    const photoFiles = await expectedPhotoFiles(db);
    expect(photoFiles).toHaveLength(
      2 * run.acknowledged.filter(({ kind }) => kind === 'photo').length,
    );
    const onDisk = async () =>
      Object.keys(await filesIn(rig.environment.PHOTO_DIR)).sort();
    const strays = (await onDisk()).length - photoFiles.length;
    await sweepPhotos(rig.context, 0);
    expect(await onDisk()).toEqual(photoFiles);

    const mailed = await db
      .selectFrom('leads')
      .select('id')
      .where('buyerEmail', 'is not', null)
      .execute();
    await runJobsUntil(() => {
      const alerts = rig.mailbox.messages.map(({ text }) => text).join();
      expect(mailed.filter(({ id }) => !alerts.includes(id))).toEqual([]);
    });

    if (process.env.KILLS) {
      console.table({
        acknowledged: run.acknowledged.length,
        interrupted: run.interrupted,
        'stray files swept': strays,
        'leads by mail': mailed.length,
        alerts: rig.mailbox.messages.length,
      });
    }
  },
  180_000 + KILLS * 30_000,
);

test('the job that a killed server held is taken over', async () => {
  const owner = await rig.addMember();
  const mail = await startLink(rig.environment.SMTP_URL);
  mail.freeze();
  try {
    const server = await rig.spawn({ SMTP_URL: mail.url });
    await (await server.as(owner)).intake.send(adf());
    await eventually(async () => {
      const held = await rig.context.pool.query(
        'select from graphile_worker.jobs where locked_at is not null',
      );
      expect(held.rowCount).toBe(1);
    });
    await server.stop('SIGKILL');
  } finally {
    mail.close();
  }

  await runJobsUntil(() =>
    expect(rig.mailbox.messages).toMatchObject([{ to: owner.user.email }]),
  );
});
