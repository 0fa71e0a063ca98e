import {
  membershipSchema,
  sessionSchema,
  type Session,
} from '@lotlight/domain/account';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import {
  NO_DEALERSHIPS,
  type DealershipsState,
} from '../../stores/dealerships';
import type { SecureStorage } from '../device';
import { tokensSchema, type Tokens } from './tokens';

const SESSION_KEY = 'session';
const PENDING_REVOCATIONS_KEY = 'pendingRevocations';
const DEALERSHIPS_KEY = 'dealerships';
const VERSION = 1;

const savedDealershipsSchema = z.object({
  version: z.literal(VERSION),
  userId: z.string(),
  state: z.object({
    memberships: z.array(membershipSchema),
    activeId: z.string().nullable(),
  }),
});

/** What is missing, unreadable or of another version counts as not saved. */
const read = <Value>(
  stored: Promise<string | null>,
  schema: z.ZodType<Value>,
) =>
  stored.then(json => schema.parse(JSON.parse(json ?? ''))).catch(() => null);

// Storage that refuses a write costs a sign-in at the next start, not this one.
const ignoreWriteError = () => {};

export async function loadSaved(keystore: SecureStorage) {
  const [session, saved] = await Promise.all([
    read(keystore.get(SESSION_KEY), sessionSchema),
    read(AsyncStorage.getItem(DEALERSHIPS_KEY), savedDealershipsSchema),
  ]);
  const isTheirs = saved && saved.userId === session?.user.id;
  return { session, dealerships: isTheirs ? saved.state : NO_DEALERSHIPS };
}

export const saveSession = (keystore: SecureStorage, session: Session | null) =>
  (session
    ? keystore.set(SESSION_KEY, JSON.stringify(session))
    : keystore.remove(SESSION_KEY)
  ).catch(ignoreWriteError);

export const loadPendingRevocations = async (keystore: SecureStorage) =>
  (await read(keystore.get(PENDING_REVOCATIONS_KEY), z.array(tokensSchema))) ??
  [];

export const savePendingRevocations = (
  keystore: SecureStorage,
  revocations: Tokens[],
) =>
  (revocations.length > 0
    ? keystore.set(PENDING_REVOCATIONS_KEY, JSON.stringify(revocations))
    : keystore.remove(PENDING_REVOCATIONS_KEY)
  ).catch(ignoreWriteError);

export const saveDealerships = (
  userId: string | undefined,
  state: DealershipsState,
) =>
  (state.memberships
    ? AsyncStorage.setItem(
        DEALERSHIPS_KEY,
        JSON.stringify({ version: VERSION, userId, state }),
      )
    : AsyncStorage.removeItem(DEALERSHIPS_KEY)
  ).catch(ignoreWriteError);
