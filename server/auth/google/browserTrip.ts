import type { GoogleFailure } from '@lotlight/domain/account';
import { Refusal } from '@lotlight/domain/errors';
import { LIMITS, RATES } from '@lotlight/domain/limits';
import type { Context } from '../../context';
import { spendRate } from '../../http/rateLimit';
import { digest, newSecret } from '../../secrets';
import { after, NOW } from '../expiry';
import { networkOf } from '../network';
import { issueGrant } from './grants';
import type { GoogleProvider } from './provider';

export type GoogleContext = Context & { google: GoogleProvider | undefined };

const failure = (returnTo: string, error: GoogleFailure) =>
  `${returnTo}?${new URLSearchParams({ error })}`;

/** Whatever goes wrong, the browser goes back to where it can be explained. */
const orFailed = (
  { log }: Context,
  returnTo: string,
  step: () => Promise<string>,
) =>
  step().catch(err => {
    log.warn({ err }, 'Google sign-in failed');
    return failure(returnTo, 'failed');
  });

/** Where to send a browser that starts signing in. */
export const leaveForGoogle = (
  context: GoogleContext,
  {
    challenge,
    returnTo,
    ip,
  }: { challenge: string; returnTo: string; ip: string },
) =>
  orFailed(context, returnTo, async () => {
    const { db, google } = context;
    if (!google) {
      return failure(returnTo, 'unavailable');
    }
    await spendRate(
      db,
      `google ${networkOf(ip)}`,
      RATES.googleSignInsPerNetwork,
    );
    const [state, nonce, verifier] = [newSecret(), newSecret(), newSecret()];
    const expiresAt = after(LIMITS.googleSignInMinutes, 'minutes');
    await db
      .insertInto('googleRequests')
      .values({
        stateHash: digest(state),
        nonce,
        verifier,
        challenge,
        returnTo,
        expiresAt,
      })
      .execute();
    return google.signInUrl({ state, nonce, verifier });
  });

/** Where to send a browser that Google has sent back with `answer`. */
export async function returnFromGoogle(
  context: GoogleContext,
  answer: Record<string, string>,
  ip: string,
) {
  const { db, google } = context;
  const { state = '' } = answer;
  const { returnTo, challenge, isLive, ...checks } = await db
    .deleteFrom('googleRequests')
    .where('stateHash', '=', digest(state))
    .returning(eb => [
      'nonce',
      'verifier',
      'challenge',
      'returnTo',
      eb('expiresAt', '>', NOW).as('isLive'),
    ])
    .executeTakeFirstOrThrow(
      () =>
        new Refusal(
          'invalid',
          'This sign-in is over. Go back to Lotlight and start again',
        ),
    );

  return orFailed(context, returnTo, async () => {
    if (answer.error === 'access_denied') {
      return failure(returnTo, 'cancelled');
    }
    if (!google || !isLive) {
      return failure(returnTo, 'failed');
    }
    const identity = await google.identityFrom(answer, { state, ...checks });
    const grant = await issueGrant(context, identity, { challenge, ip });
    return grant
      ? `${returnTo}?code=${grant.code}${grant.needsConfirmation ? '&confirm=1' : ''}`
      : failure(returnTo, 'unknown_account');
  });
}
