import type { User } from '@lotlight/domain/account';
import { notFound } from '@lotlight/domain/errors';
import { LIMITS, RATES } from '@lotlight/domain/limits';
import { after, NOW } from '../auth/expiry';
import { hashPassword } from '../auth/passwords';
import { isNewcomer, USER_COLUMNS } from '../auth/users';
import type { Context } from '../context';
import type { Db } from '../db/connect';
import { logAccountEvent } from '../dealerships/accessLog';
import { spendRate } from '../http/rateLimit';
import { sendMail } from '../mail/sendMail';
import { digest, newSecret } from '../secrets';

interface Inviter {
  user: User;
  dealership: { id: string; name: string };
}

async function issueLink(
  { db, settings }: Context,
  userId: string,
  dealershipId?: string,
) {
  const token = newSecret();
  await db
    .insertInto('invitations')
    .values({
      tokenHash: digest(token),
      userId,
      dealershipId,
      expiresAt: after(LIMITS.invitationDays, 'days'),
    })
    .execute();
  return `${settings.PUBLIC_URL}/office/invitation/${token}`;
}

/**
 * Only someone with no way to sign in yet gets a link that sets a password, and
 * only their mailbox sees it: inviting gives no power over an account.
 */
export async function sendInvitation(
  context: Context,
  invitee: User,
  from?: Inviter,
) {
  if (from) {
    await spendRate(
      context.db,
      `invitations ${from.dealership.id}`,
      RATES.invitationsPerDealership,
    );
  }
  const steps = isNewcomer(invitee)
    ? [
        `Choose your password here. The link works once, for ${LIMITS.invitationDays} days:`,
        await issueLink(context, invitee.id, from?.dealership.id),
        `Then sign in to the Lotlight app as ${invitee.email}.`,
      ]
    : [
        "Sign in to the Lotlight app as you always do, and tap the dealership's name to switch to it.",
      ];
  await sendMail(context, {
    to: invitee.email,
    subject: `You're invited to ${from ? `${from.dealership.name} on ` : ''}Lotlight`,
    text: [
      from
        ? `${from.user.displayName} added you to the staff of ${from.dealership.name}.`
        : 'An account on Lotlight is waiting for you.',
      ...steps,
    ].join('\n\n'),
  });
}

const inviteeOf = (db: Db, token: string) =>
  db
    .selectFrom('users')
    .innerJoin('invitations', 'userId', 'users.id')
    .select(USER_COLUMNS)
    .where('tokenHash', '=', digest(token))
    .where('expiresAt', '>', NOW)
    .where('passwordHash', 'is', null)
    .where('googleSub', 'is', null);

const usedOrExpired = () => notFound('Invitation');

export const findInvitee = (db: Db, token: string): Promise<User | undefined> =>
  inviteeOf(db, token).executeTakeFirst();

export const acceptInvitation = (
  db: Db,
  token: string,
  { name, password }: { name: string; password: string },
) =>
  db.transaction().execute(async trx => {
    const user = await inviteeOf(trx, token)
      .forNoKeyUpdate('users')
      .executeTakeFirstOrThrow(usedOrExpired);
    await trx
      .updateTable('users')
      .set({ displayName: name, passwordHash: await hashPassword(password) })
      .where('id', '=', user.id)
      .execute();
    await logAccountEvent(trx, user.id, 'Accepted the invitation');
  });
