import { createStore } from 'zustand';

const dirtyForms = createStore(() => 0);

export const hasUnsavedEdits = () => dirtyForms.getState() > 0;

/** Counts a form as unsaved until the returned function is called. */
export function holdUnsavedEdits() {
  dirtyForms.setState(count => count + 1);
  return () => dirtyForms.setState(count => count - 1);
}
