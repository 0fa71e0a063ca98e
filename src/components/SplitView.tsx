import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes } from '../constants/theme';
import { useIsTablet } from '../hooks/useIsTablet';

export interface SplitViewProps {
  list: ReactNode;
  /** Shown only on a tablet; a phone opens it as a screen of its own. */
  detail: ReactNode;
}

export function SplitView({ list, detail }: SplitViewProps) {
  const isTablet = useIsTablet();
  return (
    <View style={styles.panes}>
      <View style={isTablet ? styles.list : styles.whole}>{list}</View>
      {isTablet && <View style={styles.detail}>{detail}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  whole: { flex: 1 },
  list: { width: sizes.listPane, maxWidth: '48%' },
  detail: {
    flex: 1,
    overflow: 'hidden',
    borderLeftWidth: sizes.hairline,
    borderLeftColor: colors.hairline,
  },
});
