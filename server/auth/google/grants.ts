import type { z } from 'zod';
import type { googleExchangeSchema } from '@lotlight/domain/account';
import { invalidField, Refusal } from '@lotlight/domain/errors';
import { LIMITS } from '@lotlight/domain/limits';
import type { Context } from '../../context';
import type { Db } from '../../db/connect';
import { sendMail } from '../../mail/sendMail';
import { digest, newSecret } from '../../secrets';
import { after, NOW } from '../expiry';
import { issueCode, limitMailedCodes, redeemCode } from '../mailedCodes';
import { googleCodeMail } from '../mails';
import type { Admit } from '../signIn';
import type { GoogleIdentity } from './provider';

export const challengeOf = (verifier: string) =>
  digest(verifier).toString('base64url');

const confirmationOf = (code: string) => `google ${code}`;

/** The user linked to this Google account, else an unlinked one with its address. */
const userFor = (db: Db, { sub, email }: GoogleIdentity) =>
  db
    .selectFrom('users')
    .select(['id', 'email', 'googleSub'])
    .where(eb =>
      eb('googleSub', '=', sub).or(
        eb('email', '=', email).and('googleSub', 'is', null),
      ),
    )
    .orderBy('googleSub', order => order.nullsLast())
    .executeTakeFirst();

/** A code that only the holder of `challenge`'s verifier can use. Nothing for a stranger. */
export async function issueGrant(
  context: Context,
  identity: GoogleIdentity,
  { challenge, ip }: { challenge: string; ip: string },
) {
  const { db } = context;
  const user = await userFor(db, identity);
  if (!user) {
    return undefined;
  }
  const code = newSecret();
  const needsConfirmation = !user.googleSub && !identity.isVouched;
  if (needsConfirmation) {
    await limitMailedCodes(db, { email: user.email, ip });
    await sendMail(
      context,
      googleCodeMail(user.email, await issueCode(db, confirmationOf(code))),
    );
  }
  const minutes = needsConfirmation
    ? LIMITS.mailedCodeMinutes
    : LIMITS.googleCodeMinutes;
  await db
    .insertInto('googleGrants')
    .values({
      codeHash: digest(code),
      challenge,
      userId: user.id,
      googleSub: identity.sub,
      needsConfirmation,
      expiresAt: after(minutes, 'minutes'),
    })
    .execute();
  return { code, needsConfirmation };
}

const spent = () =>
  new Refusal(
    'wrong_credentials',
    'That Google sign-in has expired. Try again',
  );

export async function redeemGrant<T>(
  db: Db,
  { code, verifier, confirmation }: z.infer<typeof googleExchangeSchema>,
  admit: Admit<T>,
): Promise<T> {
  const { codeHash, userId, googleSub, needsConfirmation } = await db
    .selectFrom('googleGrants')
    .selectAll()
    .where('codeHash', '=', digest(code))
    .where('challenge', '=', challengeOf(verifier))
    .where('expiresAt', '>', NOW)
    .executeTakeFirstOrThrow(spent);
  if (needsConfirmation) {
    if (!confirmation) {
      throw invalidField('confirmation', 'Enter the code from the email');
    }
    await redeemCode(db, confirmationOf(code), confirmation, 'confirmation');
  }
  return db.transaction().execute(async trx => {
    await trx
      .deleteFrom('googleGrants')
      .where('codeHash', '=', codeHash)
      .returning('userId')
      .executeTakeFirstOrThrow(spent);
    await trx
      .updateTable('users')
      .set({ googleSub })
      .where('id', '=', userId)
      .where(eb => eb('googleSub', 'is', null).or('googleSub', '=', googleSub))
      .returning('id')
      .executeTakeFirstOrThrow(spent);
    return admit(trx, userId, 'Google');
  });
}
