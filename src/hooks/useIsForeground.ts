import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

export const useIsForeground = () =>
  useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
