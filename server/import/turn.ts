import { Refusal } from '@lotlight/domain/errors';
import { idSchema } from '@lotlight/domain/fields';
import { sql, type Updateable } from 'kysely';
import { z } from 'zod';
import type { Db } from '../db/connect';
import type { ImportTables } from './tables';

/** One preview or import of an upload. A later turn supersedes it. */
export const turnSchema = z.object({ id: idSchema, turn: z.int() });
export type Turn = z.infer<typeof turnSchema>;

const isActive = ({ id, turn }: Turn) =>
  sql<boolean>`id = ${id} and turn = ${turn} and status in ('reading', 'importing')`;

export const findActiveUpload = (db: Db, turn: Turn) =>
  db
    .selectFrom('imports')
    .select(['dealershipId', 'userId', 'status', 'choices', 'outcome'])
    .where(isActive(turn))
    .executeTakeFirst();

type Changes = Updateable<ImportTables['imports']>;

const buildUpdate = (db: Db, turn: Turn, changes: Changes) =>
  db
    .updateTable('imports')
    .set({ ...changes, updatedAt: sql`now()` })
    .where(isActive(turn));

/** Throws if `turn` has ended or is superseded, which rolls back its transaction. */
export const updateActiveUpload = (db: Db, turn: Turn, changes: Changes) =>
  buildUpdate(db, turn, changes)
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('conflict', 'Superseded'));

/** `failure` is shown to the owner. Does nothing if `turn` has ended or is superseded. */
export const failActiveUpload = (db: Db, turn: Turn, failure: string | null) =>
  buildUpdate(db, turn, { status: 'failed', failure }).execute();
