import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, sizes, space } from '../../constants/theme';
import { AppText } from '../AppText';
import { Swatch } from '../vehicles/Swatch';

// Above this text size, two cards no longer fit side by side.
const LARGE_TEXT = 1.4;

export interface Fact {
  label: string;
  /** A fact without a value is left out. */
  value: string | number | null;
  kind?: 'number' | 'color' | 'code';
}

export function FactGrid({ facts }: { facts: Fact[] }) {
  const isStacked = useWindowDimensions().fontScale > LARGE_TEXT;
  return (
    <View style={styles.grid}>
      {facts
        .filter(fact => fact.value)
        .map(({ label, value, kind }) => (
          <View
            accessible
            key={label}
            style={[styles.card, (isStacked || kind === 'code') && styles.wide]}
          >
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
            <View style={styles.line}>
              {kind === 'color' && (
                <Swatch colorName={String(value)} size={sizes.iconSmall} />
              )}
              <AppText
                selectable={kind === 'code'}
                variant={
                  kind === 'number' || kind === 'code' ? 'mono' : 'bodyStrong'
                }
                style={styles.value}
              >
                {value}
              </AppText>
            </View>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.row },
  card: {
    flexBasis: '40%',
    flexGrow: 1,
    flexShrink: 1,
    gap: space.xxs,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: space.md,
    borderRadius: radii.row,
    borderWidth: sizes.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  wide: { flexBasis: '100%' },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  value: { flexShrink: 1 },
});
