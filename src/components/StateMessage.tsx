import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space, type Tone } from '../constants/theme';
import type { LabelledAction } from '../types/action';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconDisc } from './IconDisc';

export interface StateMessageProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  action?: LabelledAction;
  children?: ReactNode;
}

/** Stands where content would be, and says what to do next. */
export function StateMessage({
  icon,
  tone = 'accent',
  title,
  message,
  action,
  children,
}: StateMessageProps) {
  return (
    <View style={styles.state}>
      <IconDisc large icon={icon} tone={tone} />
      <AppText variant="section" style={[styles.words, styles.apart]}>
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" style={styles.words}>
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  words: { width: '100%', maxWidth: sizes.dialogWidth, textAlign: 'center' },
  apart: { marginTop: space.sm },
  action: { marginTop: space.lg, paddingHorizontal: space.section },
});
