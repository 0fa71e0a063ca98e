import { z } from 'zod';
import { invalidField } from '@lotlight/domain/errors';
import { LIMITS, RATES } from '@lotlight/domain/limits';
import type { Context } from '../context';
import type { Db } from '../db/connect';
import { logAccountEvent } from '../dealerships/accessLog';
import { spendRate } from '../http/rateLimit';
import { defineJob } from '../jobs/queue';
import { checkMail, sendMail } from '../mail/sendMail';
import type { Caller } from './identify';
import { issueCode, limitMailedCodes, redeemCode } from './mailedCodes';
import { resetCodeMail } from './mails';
import { networkOf } from './network';
import { hashPassword } from './passwords';
import { endOtherSessions } from './sessions';
import { withPassword, type Admit, type Credentials } from './signIn';
import { trustClaimant, type Claimant } from './throttle';
import { findUser, getUser } from './users';

const resetOf = (email: string) => `reset ${email}`;

const limitNetwork = (db: Db, ip: string) =>
  spendRate(db, `recovery ${networkOf(ip)}`, RATES.recoveriesPerNetwork);

/** A job, so that the request takes as long whether or not the account exists. */
export const resetCodeJob = defineJob(
  'mail_reset_code',
  z.object({ email: z.string(), askedAt: z.number() }),
  async (context, { email, askedAt }) => {
    const hasGivenUp = Date.now() - askedAt > LIMITS.mailedCodeMinutes * 60_000;
    if (hasGivenUp) {
      return;
    }
    const code = await issueCode(context.db, resetOf(email));
    if (await findUser(context.db, email)) {
      await sendMail(context, resetCodeMail(email, code));
    }
  },
);

export async function requestReset(context: Context, claimant: Claimant) {
  const { db } = context;
  await limitNetwork(db, claimant.ip);
  await checkMail(context);
  await limitMailedCodes(db, claimant);
  await resetCodeJob.enqueue(db, {
    email: claimant.email,
    askedAt: Date.now(),
  });
}

async function replacePassword(
  trx: Db,
  email: string,
  password: string,
  keptSessionId: string | null,
  logDetail = 'Chose a new password',
) {
  const { id } = await trx
    .updateTable('users')
    .set({ passwordHash: await hashPassword(password) })
    .where('email', '=', email)
    .returning('id')
    .executeTakeFirstOrThrow();
  await endOtherSessions(trx, id, keptSessionId);
  await logAccountEvent(trx, id, logDetail);
  return id;
}

export async function resetPassword<T>(
  db: Db,
  reset: Credentials & { code: string },
  admit: Admit<T>,
): Promise<T> {
  await limitNetwork(db, reset.ip);
  await redeemCode(db, resetOf(reset.email), reset.code, 'code');
  return db.transaction().execute(async trx => {
    const userId = await replacePassword(
      trx,
      reset.email,
      reset.password,
      null,
    );
    await trustClaimant(trx, reset);
    return admit(trx, userId, 'a mailed code');
  });
}

export async function changePassword(
  db: Db,
  { userId, sessionId }: Caller,
  change: { currentPassword: string; password: string; ip: string },
) {
  const { email } = await getUser(db, userId);
  const current = { email, password: change.currentPassword, ip: change.ip };
  const changed = await withPassword(db, current, trx =>
    replacePassword(trx, email, change.password, sessionId),
  );
  if (!changed) {
    throw invalidField('currentPassword', "That isn't your current password");
  }
}

/** The only recovery on a server without mail. Ends all of the user's sessions. */
export const setPasswordAsOperator = (
  db: Db,
  email: string,
  password: string,
) =>
  db
    .transaction()
    .execute(trx =>
      replacePassword(
        trx,
        email,
        password,
        null,
        "Got a new password from the server's operator",
      ),
    );
