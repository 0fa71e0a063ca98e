import { notFound } from '@lotlight/domain/errors';
import { LIMITS, RATES } from '@lotlight/domain/limits';
import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { spendRate } from '../http/rateLimit';
import { cleanCell, shorten } from './cells/text';
import type { Choices } from './fields';
import { importJob } from './job';
import { savePieces } from './pieces';

export interface Owner {
  dealershipId: string;
  userId: string;
}

const selectUploads = (db: Db, dealershipId: string) =>
  db
    .selectFrom('imports')
    .select(['id', 'fileName', 'status', 'createdAt'])
    .where('dealershipId', '=', dealershipId);

export const recentUploads = (db: Db, dealershipId: string) =>
  selectUploads(db, dealershipId)
    .orderBy('createdAt', 'desc')
    .limit(10)
    .execute();

export const getUpload = (db: Db, dealershipId: string, id: string) =>
  selectUploads(db, dealershipId)
    .select(['turn', 'choices', 'progress', 'outcome', 'failure'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('Import'));

/** Without `outcome`, which can be large, because the page polls this. */
export const getUploadProgress = (db: Db, dealershipId: string, id: string) =>
  selectUploads(db, dealershipId)
    .select('progress')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('Import'));

export type UploadSummary = Awaited<ReturnType<typeof recentUploads>>[number];
export type Upload = Awaited<ReturnType<typeof getUpload>>;

/** Stores a file and has a job preview it. */
export async function startUpload(
  db: Db,
  { dealershipId, userId }: Owner,
  file: { name: string; bytes: Buffer },
) {
  await spendRate(db, `import ${dealershipId}`, RATES.importsPerDealership);
  const fileName =
    shorten(cleanCell(file.name), LIMITS.shortText) || 'Stock file';
  return db.transaction().execute(async trx => {
    const upload = await trx
      .insertInto('imports')
      .values({ dealershipId, userId, fileName, status: 'reading' })
      .returning(['id', 'turn'])
      .executeTakeFirstOrThrow();
    await savePieces(trx, upload.id, file.bytes);
    await importJob.enqueue(trx, upload);
    return upload.id;
  });
}

export type Step =
  { status: 'reading'; choices?: Choices } | { status: 'importing' };

/**
 * Has a job preview the file again with new choices, or import it as previewed.
 * `turn` is the one that the owner's page showed, so a second click, or a page
 * that is out of date, starts nothing.
 */
export async function continueUpload(
  db: Db,
  { dealershipId, userId }: Owner,
  { id, turn }: { id: string; turn: number },
  step: Step,
) {
  await spendRate(db, `import ${dealershipId}`, RATES.importsPerDealership);
  await db.transaction().execute(async trx => {
    const upload = await trx
      .updateTable('imports')
      .set({
        ...step,
        userId,
        turn: turn + 1,
        progress: 0,
        failure: null,
        updatedAt: sql`now()`,
      })
      .where('dealershipId', '=', dealershipId)
      .where('id', '=', id)
      .where('turn', '=', turn)
      .where(
        step.status === 'importing'
          ? sql<boolean>`status = 'ready' and outcome->>'obstacle' is null`
          : sql<boolean>`status in ('ready', 'failed')`,
      )
      .returning(['id', 'turn'])
      .executeTakeFirst();
    if (upload) {
      await importJob.enqueue(trx, upload);
    }
  });
}

/** Files can hold costs, so one that was never imported isn't kept for long. */
export async function pruneUploads(db: Db) {
  await db
    .deleteFrom('imports')
    .where(
      sql<boolean>`updated_at < now() - case status when 'done' then interval '30 days' else interval '1 day' end`,
    )
    .execute();
}
