import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../constants/theme';
import { AppText } from './AppText';

export interface SectionProps extends ViewProps {
  title: string;
  /** Stands at the end of the title's line. */
  action?: ReactNode;
}

export function Section({
  title,
  action,
  children,
  style,
  ...rest
}: SectionProps) {
  return (
    <View style={[styles.section, style]} {...rest}>
      <View style={styles.heading}>
        <AppText variant="section" style={styles.title}>
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.row },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  title: { flexShrink: 1 },
});
