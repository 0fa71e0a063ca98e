import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../constants/theme';

const NARROWEST_FIELD = 150;

/** Fields side by side, or stacked on a narrow phone and with large text. */
export function FieldRow({ children }: { children: ReactNode }) {
  const flexBasis = NARROWEST_FIELD * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(children, field => (
        <View style={[styles.cell, { flexBasis }]}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md,
    rowGap: space.lg,
  },
  cell: { flexGrow: 1, flexShrink: 1 },
});
