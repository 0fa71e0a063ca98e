import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import { Chip } from './Chip';

export interface ChipRowProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  role?: 'radio' | 'tab';
  /** Wraps inside its parent, rather than scrolling from edge to edge. */
  wrap?: boolean;
}

export function ChipRow<Value>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
  wrap,
}: ChipRowProps<Value>) {
  const chips = (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.row, wrap ? styles.wrapped : styles.inset]}
    >
      {options.map(option => (
        <Chip
          key={option.label}
          role={role}
          label={option.label}
          count={option.count}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (wrap) {
    return chips;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', columnGap: space.sm },
  wrapped: { maxWidth: '100%', flexWrap: 'wrap' },
  inset: { paddingHorizontal: space.gutter },
});
