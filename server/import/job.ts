import { Refusal } from '@lotlight/domain/errors';
import { idSchema } from '@lotlight/domain/fields';
import { sql, type Updateable } from 'kysely';
import { z } from 'zod';
import type { Db } from '../db/connect';
import { getDealership } from '../dealerships/queries';
import { defineJob } from '../jobs/queue';
import { applyImport, openFor, previewImport } from './importStock';
import { dropPieces, loadPieces } from './pieces';
import type { ImportTables } from './tables';

const turnSchema = z.object({ id: idSchema, turn: z.int() });
type Turn = z.infer<typeof turnSchema>;

const REPORT_EVERY_MS = 500;

/** Fails once the turn is over or superseded, which also undoes its transaction. */
const record = (
  db: Db,
  { id, turn }: Turn,
  changes: Updateable<ImportTables['imports']>,
) =>
  db
    .updateTable('imports')
    .set({ ...changes, updatedAt: sql`now()` })
    .where('id', '=', id)
    .where('turn', '=', turn)
    .where('status', 'in', ['reading', 'importing'])
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('conflict', 'Superseded'));

async function processUpload(
  db: Db,
  turn: Turn,
  onProgress: (fraction: number) => void,
) {
  const upload = await db
    .selectFrom('imports')
    .select(['dealershipId', 'userId', 'status', 'choices', 'outcome'])
    .where('id', '=', turn.id)
    .where('turn', '=', turn.turn)
    .where('status', 'in', ['reading', 'importing'])
    .executeTakeFirst();
  if (!upload) {
    return;
  }
  const dealership = await getDealership(db, upload.dealershipId);
  const importer = { dealership, userId: upload.userId, onProgress };
  const file = await openFor(db, dealership, () => loadPieces(db, turn.id), {
    choices: upload.choices,
    // From the first preview on, the upload's own choices are the whole truth.
    recalls: !upload.outcome,
  });
  const { columns, obstacle, choices } = file;

  if (upload.status === 'reading') {
    const report = await previewImport(db, file, importer);
    await record(db, turn, {
      status: 'ready',
      choices,
      outcome: { columns, obstacle, report },
    });
    return;
  }
  await db.transaction().execute(async trx => {
    const report = await applyImport(trx, file, importer);
    await record(trx, turn, {
      status: 'done',
      outcome: { columns: [], obstacle, report },
    });
    await dropPieces(trx, turn.id);
  });
}

export const importJob = defineJob(
  'import',
  turnSchema,
  async ({ db, log }, turn) => {
    let progress = 0;
    // Never awaited: the import's transaction must not wait for a second connection.
    const reporter = setInterval(
      () => record(db, turn, { progress }).catch(() => {}),
      REPORT_EVERY_MS,
    );
    try {
      await processUpload(db, turn, fraction => (progress = fraction));
    } catch (err) {
      if (!(err instanceof Refusal)) {
        log.error({ err }, 'import failed');
      } else if (err.code === 'conflict') {
        return;
      }
      const failure = err instanceof Refusal ? err.message : null;
      await record(db, turn, { status: 'failed', failure });
    } finally {
      clearInterval(reporter);
    }
  },
);
