import { create } from 'zustand';

/** The ids of the sheets on screen, topmost last. */
export const useOpenSheets = create<readonly string[]>(() => []);

/** Returns the function that takes the sheet off again. */
export function stackSheet(id: string) {
  useOpenSheets.setState(ids => [...ids, id], true);
  return () =>
    useOpenSheets.setState(ids => ids.filter(other => other !== id), true);
}
