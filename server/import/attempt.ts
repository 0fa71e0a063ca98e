import { Refusal } from '@lotlight/domain/errors';
import { idSchema } from '@lotlight/domain/fields';
import { sql, type Updateable } from 'kysely';
import { z } from 'zod';
import type { Db } from '../db/connect';
import type { ImportTables } from './tables';

/** One preview or import of an upload. One with a higher `turn` supersedes it. */
export const attemptSchema = z.object({ id: idSchema, turn: z.int() });
export type Attempt = z.infer<typeof attemptSchema>;

const buildActiveCondition = ({ id, turn }: Attempt) =>
  sql<boolean>`id = ${id} and turn = ${turn} and status in ('reading', 'importing')`;

export const findActiveUpload = (db: Db, attempt: Attempt) =>
  db
    .selectFrom('imports')
    .select(['dealershipId', 'userId', 'status', 'choices', 'outcome'])
    .where(buildActiveCondition(attempt))
    .executeTakeFirst();

type Changes = Updateable<ImportTables['imports']>;

const buildUpdate = (db: Db, attempt: Attempt, changes: Changes) =>
  db
    .updateTable('imports')
    .set({ ...changes, updatedAt: sql`now()` })
    .where(buildActiveCondition(attempt));

/** Throws if `attempt` has ended or is superseded, which rolls back its transaction. */
export const updateActiveUpload = (
  db: Db,
  attempt: Attempt,
  changes: Changes,
) =>
  buildUpdate(db, attempt, changes)
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('conflict', 'Superseded'));

/** `failure` is shown to the owner. Does nothing if `attempt` has ended or is superseded. */
export const failActiveUpload = (
  db: Db,
  attempt: Attempt,
  failure: string | null,
) => buildUpdate(db, attempt, { status: 'failed', failure }).execute();
