import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { StoredDraft } from '../types/draft';

/** One draft per owner: a user at a dealership. */
const drafts = createStore(
  persist<Partial<Record<string, StoredDraft>>>(() => ({}), {
    name: 'vehicleDrafts',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export async function loadDraft(owner: string) {
  if (!drafts.persist.hasHydrated()) {
    await drafts.persist.rehydrate();
  }
  return drafts.getState()[owner];
}

export const storeDraft = (owner: string, draft: StoredDraft) =>
  drafts.setState({ [owner]: draft });

export const deleteDraft = (owner: string) =>
  drafts.setState({ [owner]: undefined });
