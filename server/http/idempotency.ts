import { randomUUID } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import { z } from 'zod';
import { LIMITS } from '@lotlight/domain/limits';
import type { Db } from '../db/connect';

export interface RetryKey {
  userId: string;
  dealershipId: string;
  route: string;
  key: string;
}

/** The `headers` schema of every route that calls `retryKeyOf`. */
export const retryHeaders = z.looseObject({
  'idempotency-key': z
    .string()
    .max(LIMITS.idempotencyKey)
    .optional()
    .describe(
      'A repeat with the same key answers with what the first request made',
    ),
});

export function retryKeyOf(request: FastifyRequest): RetryKey | undefined {
  const key = request.headers['idempotency-key']?.toString();
  if (!key) {
    return undefined;
  }
  const { userId, dealershipId } = request.member;
  const route = [
    request.routeOptions.url,
    ...Object.values(request.params ?? {}),
  ].join(' ');
  return { userId, dealershipId, route, key };
}

/**
 * Calls `create` with a new id, unless this key already made something, and gives
 * the id either way. `trx` must be the transaction that `create` writes in: a
 * simultaneous repeat then waits for it, and a failure leaves the key unused.
 */
export async function createOnce(
  trx: Db,
  retryKey: RetryKey | undefined,
  create: (id: string) => Promise<unknown>,
): Promise<string> {
  const id = randomUUID();
  const madeId = retryKey ? await claim(trx, retryKey, id) : id;
  if (madeId === id) {
    await create(id);
  }
  return madeId;
}

async function claim(trx: Db, retryKey: RetryKey, id: string) {
  const { madeId } = await trx
    .insertInto('idempotencyKeys')
    .values({ ...retryKey, madeId: id })
    .onConflict(conflict =>
      conflict
        .constraint('idempotency_keys_pkey')
        .doUpdateSet({ createdAt: sql`now()` }),
    )
    .returning('madeId')
    .executeTakeFirstOrThrow();
  return madeId;
}

export async function pruneRetryKeys(db: Db) {
  await db
    .deleteFrom('idempotencyKeys')
    .where(
      'createdAt',
      '<',
      sql<string>`now() - make_interval(days => ${LIMITS.idempotencyDays})`,
    )
    .execute();
}
