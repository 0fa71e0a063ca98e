import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, space } from '../constants/theme';
import { useKeyboardVisible } from './useKeyboardVisible';

/** The bottom padding that clears the home bar, and the dock where it shows. */
export function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  const underDock = use(BottomTabBarHeightContext) !== undefined;
  if (useKeyboardVisible()) {
    return space.md;
  }
  return (
    Math.max(bottom, space.md) + (underDock ? sizes.dock + space.section : 0)
  );
}
