import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { KeptDraft } from '../types/draft';

/** One draft per owner: a user at a dealership. */
const drafts = createStore(
  persist<Partial<Record<string, KeptDraft>>>(() => ({}), {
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

/** Without a draft, deletes the owner's. */
export const keepDraft = (owner: string, draft?: KeptDraft) =>
  drafts.setState({ [owner]: draft });
