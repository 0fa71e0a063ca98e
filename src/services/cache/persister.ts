import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import { shallow } from 'zustand/shallow';

const KEY = 'queries';
/** Raise it when a saved answer changes shape. */
const VERSION = 1;
const MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;
/** Android cannot read back more than about 2 MB under one key. */
export const SAVED_BYTES = 1_500_000;

type SavedQuery = PersistedClient['clientState']['queries'][number];

export const wipeSavedQueries = () => AsyncStorage.removeItem(KEY);

/** At least the size in UTF-8, where a UTF-16 unit takes up to three bytes. */
const sizeOf = (json: string) =>
  json.length + 2 * (json.match(/[^ -~]/g)?.length ?? 0);

/** The last good answer, whatever has failed since, less what must stay in memory. */
function lastAnswer({ state, ...query }: SavedQuery): SavedQuery {
  const blanks = query.meta?.blankOnDevice;
  const data = blanks ? Object.assign({}, state.data, blanks) : state.data;
  return {
    ...query,
    state: {
      ...state,
      data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  };
}

/** Keeps the newest answers that fit. */
function serialize(client: PersistedClient) {
  let room = SAVED_BYTES;
  const queries = client.clientState.queries
    .map(lastAnswer)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter(query => {
      const size = sizeOf(JSON.stringify(query));
      const fits = size <= room;
      room -= fits ? size : 0;
      return fits;
    });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** Saves the queries marked `persist`, for this owner alone to read back. */
export function createPersistOptions(
  owner: string,
  isCurrent: () => boolean,
): PersistQueryClientProviderProps['persistOptions'] {
  const storage = {
    getItem: (key: string) => AsyncStorage.getItem(key),
    removeItem: (key: string) => AsyncStorage.removeItem(key),
    // Saving is throttled, so one can come due after the wipe.
    setItem: (key: string, value: string) =>
      isCurrent() && AsyncStorage.setItem(key, value),
  };
  const persister = createAsyncStoragePersister({
    key: KEY,
    storage,
    serialize,
  });
  let lastSaved: unknown[] = [];
  // Called for every event of every query, and most change nothing that is saved.
  const persistClient = (client: PersistedClient) => {
    const answers = client.clientState.queries.flatMap(({ state }) => [
      state.data,
      state.dataUpdatedAt,
    ]);
    if (!shallow(answers, lastSaved)) {
      lastSaved = answers;
      return persister.persistClient(client);
    }
  };
  return {
    persister: { ...persister, persistClient },
    buster: `${VERSION}:${owner}`,
    maxAge: MAX_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.persist === true && state.data !== undefined,
    },
  };
}
