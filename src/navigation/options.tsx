import { DarkTheme, type Theme } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { CrashBoundary } from '../components/CrashBoundary';
import { colors } from '../constants/theme';

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.hairline,
    notification: colors.accent,
  },
};

/** For every navigator: screens draw their own header, and crash alone. */
export const navigatorProps = {
  screenOptions: { headerShown: false },
  screenLayout: ({ children }: { children: ReactNode }) => (
    <CrashBoundary>{children}</CrashBoundary>
  ),
};
