import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useIsTablet } from '../../hooks/useIsTablet';

export interface ColumnsProps {
  first: ReactNode;
  second: ReactNode;
  gap: number;
}

/** Side by side on a tablet, one above the other on a phone. */
export function Columns({ first, second, gap }: ColumnsProps) {
  const isTablet = useIsTablet();
  const column = [{ gap }, isTablet && styles.half];
  return (
    <View style={[{ rowGap: gap }, isTablet && styles.sideBySide]}>
      <View style={column}>{first}</View>
      <View style={column}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', columnGap: space.row },
  half: { flex: 1 },
});
