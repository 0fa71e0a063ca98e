import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import { LIMITS, RATES, type Rate } from '@lotlight/domain/limits';
import type { Db } from '../db/connect';
import { RateRefusal, spendRate } from '../http/rateLimit';
import { digest } from '../secrets';
import { after, NOW } from './expiry';
import { networkOf } from './network';

/** Whose account a request names, whether or not it exists, and where it comes from. */
export interface Claimant {
  email: string;
  ip: string;
}

const hashing = pLimit(1);

/** Lets strangers' hashing take one core, which leaves the rest to signed-in staff. */
export function inTurn<T>(work: () => Promise<T>): Promise<T> {
  if (hashing.pendingCount >= LIMITS.waitingSignIns) {
    throw new RateRefusal(1);
  }
  return hashing(work);
}

const trySpend = (db: Db, key: string, rate: Rate) =>
  spendRate(db, key, rate).then(
    () => true,
    error => (error instanceof RateRefusal ? false : Promise.reject(error)),
  );

async function countOf(db: Db, key: string) {
  const window = await db
    .selectFrom('rateWindows')
    .select('count')
    .where('key', '=', digest(key))
    .where('endsAt', '>', NOW)
    .executeTakeFirst();
  return window?.count ?? 0;
}

const PACE = RATES.signInsPerNetworkOnceWary;
const pause = () => sleep(PACE.seconds * 1000);

/** Paces a network that has guessed widely. False if others took the next slot too. */
async function awaitSlot(db: Db, network: string) {
  const takeSlot = () => trySpend(db, `pace ${network}`, PACE);
  const isWary =
    (await countOf(db, network)) >= RATES.wrongPasswordsPerNetwork.count;
  return !isWary || (await takeSlot()) || pause().then(takeSlot);
}

const pairOf = ({ email, ip }: Claimant) =>
  `password ${email} ${networkOf(ip)}`;

async function isKnown(db: Db, claimant: Claimant) {
  const known = await db
    .selectFrom('knownNetworks')
    .select('key')
    .where('key', '=', digest(pairOf(claimant)))
    .where('expiresAt', '>', NOW)
    .executeTakeFirst();
  return known !== undefined;
}

/** Forgets the wrong tries of someone who has proved who they are. */
export async function trustClaimant(db: Db, claimant: Claimant) {
  const key = digest(pairOf(claimant));
  const expiresAt = after(LIMITS.knownNetworkDays, 'days');
  await db
    .with('forgiven', query =>
      query.deleteFrom('rateWindows').where('key', '=', key),
    )
    .insertInto('knownNetworks')
    .values({ key, expiresAt })
    .onConflict(conflict => conflict.column('key').doUpdateSet({ expiresAt }))
    .execute();
}

/**
 * Runs `check`, which gives nothing for a wrong password, within the limits on
 * guessing. Those wider than one account on one network slow guessing down and
 * never close the door, or a stranger could lock staff out.
 */
export async function limitGuesses<T>(
  db: Db,
  claimant: Claimant,
  check: () => Promise<T | undefined>,
): Promise<T | undefined> {
  const account = `password account ${claimant.email}`;
  const network = `password network ${networkOf(claimant.ip)}`;
  const allowance =
    (await countOf(db, account)) >= RATES.wrongPasswordsPerAccount.count
      ? RATES.wrongPasswordsOnceWary
      : RATES.wrongPasswords;
  const hasSlot = await awaitSlot(db, network);
  // Holding every refusal alike hides which accounts are known on this network.
  const refusalIsDue = hasSlot ? undefined : pause();
  const isBlocked = (await countOf(db, pairOf(claimant))) > allowance.count;
  const isHeard = !isBlocked && (hasSlot || (await isKnown(db, claimant)));

  async function attempt() {
    // Counted first and forgiven after, so that parallel guesses gain nothing.
    await spendRate(db, pairOf(claimant), allowance);
    const result = isHeard ? await check() : undefined;
    if (result !== undefined) {
      await trustClaimant(db, claimant);
    }
    return result;
  }
  // A flood that will be refused anyway takes no place in the queue.
  const proof = await (isHeard ? inTurn(attempt) : attempt());

  if (proof === undefined) {
    await trySpend(db, account, RATES.wrongPasswordsPerAccount);
    await trySpend(db, network, RATES.wrongPasswordsPerNetwork);
    if (isBlocked || !hasSlot) {
      await refusalIsDue;
      throw new RateRefusal(PACE.seconds);
    }
  }
  return proof;
}
