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

async function isUsedUp(db: Db, key: string, rate: Rate) {
  const window = await db
    .selectFrom('rateWindows')
    .select('count')
    .where('key', '=', digest(key))
    .where('endsAt', '>', NOW)
    .executeTakeFirst();
  return (window?.count ?? 0) >= rate.count;
}

/** Paces a network that has guessed widely. False if others took the next slot too. */
async function awaitSlot(db: Db, network: string) {
  const pace = RATES.signInsPerNetworkOnceWary;
  const takeSlot = () => trySpend(db, `pace ${network}`, pace);
  if (
    !(await isUsedUp(db, network, RATES.wrongPasswordsPerNetwork)) ||
    (await takeSlot())
  ) {
    return true;
  }
  await sleep(pace.seconds * 1000);
  return takeSlot();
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
  const allowance = (await isUsedUp(
    db,
    account,
    RATES.wrongPasswordsPerAccount,
  ))
    ? RATES.wrongPasswordsOnceWary
    : RATES.wrongPasswords;
  const hasSlot = await awaitSlot(db, network);
  const mayPass = hasSlot || (await isKnown(db, claimant));

  const proof = await inTurn(async () => {
    // Counted first and forgiven after, so that parallel guesses gain nothing.
    await spendRate(db, pairOf(claimant), allowance);
    const result = await check();
    if (result === undefined || !mayPass) {
      return undefined;
    }
    await trustClaimant(db, claimant);
    return result;
  });
  if (proof === undefined) {
    await trySpend(db, account, RATES.wrongPasswordsPerAccount);
    await trySpend(db, network, RATES.wrongPasswordsPerNetwork);
    if (!hasSlot) {
      throw new RateRefusal(RATES.signInsPerNetworkOnceWary.seconds);
    }
  }
  return proof;
}
