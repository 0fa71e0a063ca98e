import { create } from 'zustand';

/** The ids of the open sheets, dialogs and full-screen views, topmost last. */
export const useOverlayStack = create<readonly string[]>(() => []);

/** Returns a function that removes `id` from the stack. */
export function pushOverlay(id: string) {
  useOverlayStack.setState(ids => [...ids, id], true);
  return () =>
    useOverlayStack.setState(ids => ids.filter(other => other !== id), true);
}
