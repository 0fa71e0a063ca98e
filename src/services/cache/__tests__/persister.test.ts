import { Buffer } from 'node:buffer';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { createPersistOptions, SAVED_BYTES } from '../persister';

const newClient = () =>
  new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });

let queryClient;
beforeEach(() => {
  queryClient = newClient();
});

const load = (name, data, meta = { persist: true }) =>
  queryClient.prefetchQuery({ queryKey: [name], queryFn: () => data, meta });

const save = (isCurrent = true) =>
  persistQueryClientSave({
    queryClient,
    ...createPersistOptions('robin', () => isCurrent),
  });

async function restoredFor(owner) {
  queryClient = newClient();
  await persistQueryClientRestore({
    queryClient,
    ...createPersistOptions(owner, () => true),
  });
  return Object.fromEntries(queryClient.getQueriesData({}));
}

test('only what is allowed reaches the device', async () => {
  await load('vehicles', ['CR-V']);
  await load('leads', ['Dana'], {});
  await load(
    'dashboard',
    { sold: 2, recent: ['Dana'] },
    { persist: true, blankOnDevice: { recent: null } },
  );
  await save();

  expect(queryClient.getQueryData(['dashboard']).recent).toEqual(['Dana']);
  expect(await AsyncStorage.getItem('queries')).not.toContain('Dana');
  expect(await restoredFor('robin')).toEqual({
    vehicles: ['CR-V'],
    dashboard: { sold: 2, recent: null },
  });
});

test('the last answer outlasts failed reloads and several restarts', async () => {
  await load('vehicles', ['CR-V']);
  await load('vehicles', Promise.reject(new Error('No signal')));
  await save();
  await restoredFor('robin');
  await save();
  expect(await restoredFor('robin')).toEqual({ vehicles: ['CR-V'] });
});

test('another owner gets nothing, and the copy is removed', async () => {
  await load('vehicles', ['CR-V']);
  await save();
  expect(await restoredFor('sam')).toEqual({});
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a cache saved with another version is discarded', async () => {
  await load('vehicles', ['CR-V']);
  await save();
  const saved = JSON.parse(await AsyncStorage.getItem('queries'));
  await AsyncStorage.setItem(
    'queries',
    JSON.stringify({ ...saved, buster: saved.buster.replace(/^\d+/, '0') }),
  );
  expect(await restoredFor('robin')).toEqual({});
});

test('a save that comes due after leaving writes nothing', async () => {
  await load('vehicles', ['CR-V']);
  await save(false);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('the newest answers that fit are kept, counted in bytes', async () => {
  const twoFifths = '車'.repeat((SAVED_BYTES * 0.4) / 3);
  for (const [updatedAt, name] of ['old', 'newer', 'newest'].entries()) {
    await load(name, '');
    queryClient.setQueryData([name], twoFifths, { updatedAt });
  }
  await load('huge', 'x'.repeat(SAVED_BYTES));
  await save();

  expect(Buffer.byteLength(await AsyncStorage.getItem('queries'))).toBeLessThan(
    SAVED_BYTES,
  );
  expect(Object.keys(await restoredFor('robin'))).toEqual(['newest', 'newer']);
});

test('a change to a query that is not saved writes nothing', async () => {
  const options = { queryClient, ...createPersistOptions('robin', () => true) };
  await load('vehicles', ['CR-V']);
  await persistQueryClientSave(options);
  await AsyncStorage.clear();
  await load('leads', ['Dana'], {});
  await persistQueryClientSave(options);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
