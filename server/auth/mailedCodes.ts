import { randomInt } from 'node:crypto';
import { invalidField } from '@lotlight/domain/errors';
import { LIMITS, RATES } from '@lotlight/domain/limits';
import type { Db } from '../db/connect';
import { spendRate } from '../http/rateLimit';
import { digest } from '../secrets';
import { after, NOW } from './expiry';
import { networkOf } from './network';
import { hashPassword, matchesHash } from './passwords';
import { inTurn, type Claimant } from './throttle';

/** Bounds both the mail that a stranger can cause and the codes there are to guess at. */
export async function limitMailedCodes(db: Db, { email, ip }: Claimant) {
  await spendRate(db, `code ${email} ${networkOf(ip)}`, RATES.mailedCodes);
  await spendRate(db, `code ${email}`, RATES.mailedCodesPerAccount);
}

/** A new code for `purpose`, in place of any earlier one. */
export async function issueCode(db: Db, purpose: string): Promise<string> {
  const digits = LIMITS.mailedCodeDigits;
  const code = String(randomInt(10 ** digits)).padStart(digits, '0');
  const fresh = {
    // A fast hash of so few digits could be undone by trying them all.
    codeHash: await hashPassword(code),
    tries: 0,
    expiresAt: after(LIMITS.mailedCodeMinutes, 'minutes'),
  };
  await db
    .insertInto('mailedCodes')
    .values({ key: digest(purpose), ...fresh })
    .onConflict(conflict => conflict.column('key').doUpdateSet(fresh))
    .execute();
  return code;
}

/** Uses the code up, or refuses what was typed in `field`. */
export async function redeemCode(
  db: Db,
  purpose: string,
  typed: string,
  field: string,
) {
  const refuse = () => invalidField(field, 'That code is wrong or has expired');
  const key = digest(purpose);
  const issued = await db
    .updateTable('mailedCodes')
    .set(eb => ({ tries: eb('tries', '+', 1) }))
    .where('key', '=', key)
    .where('tries', '<', LIMITS.mailedCodeTries)
    .where('expiresAt', '>', NOW)
    .returning('codeHash')
    .executeTakeFirst();
  const isRight = await inTurn(() =>
    matchesHash(issued?.codeHash, typed.replace(/[\s.-]/g, '')),
  );
  if (!issued || !isRight) {
    throw refuse();
  }
  await db
    .deleteFrom('mailedCodes')
    .where('key', '=', key)
    .where('codeHash', '=', issued.codeHash)
    .returning('key')
    .executeTakeFirstOrThrow(refuse);
}
