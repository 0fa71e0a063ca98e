import { useState, type ReactNode } from 'react';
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
  // Once shown, `detail` stays mounted, so that a rotation or resize keeps typed text.
  const [isDetailMounted, setIsDetailMounted] = useState(isTablet);
  if (isTablet && !isDetailMounted) {
    setIsDetailMounted(true);
  }
  return (
    <View style={styles.panes}>
      <View style={isTablet ? styles.list : styles.whole}>{list}</View>
      {isDetailMounted && (
        <View style={isTablet ? styles.detail : styles.hidden}>{detail}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  whole: { flex: 1 },
  list: { width: sizes.listPane, maxWidth: '48%' },
  hidden: { display: 'none' },
  detail: {
    flex: 1,
    overflow: 'hidden',
    borderLeftWidth: sizes.hairline,
    borderLeftColor: colors.hairline,
  },
});
