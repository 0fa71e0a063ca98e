import { StyleSheet, View } from 'react-native';
import { photoText } from '../../constants/text/photos';
import { colors, radii, sizes, space } from '../../constants/theme';
import { AppText } from '../AppText';

const MOST_PILLS = 7;

interface PagePillsProps {
  index: number;
  count: number;
}

/** With many photos, the pills are a window that follows the current one. */
export function PagePills({ index, count }: PagePillsProps) {
  const length = Math.min(count, MOST_PILLS);
  const first = Math.max(
    0,
    Math.min(index - Math.floor(length / 2), count - length),
  );
  return (
    <View aria-hidden style={styles.pills}>
      {Array.from({ length }, (_, pill) => (
        <View
          key={pill}
          style={[styles.pill, first + pill === index && styles.current]}
        />
      ))}
      <AppText variant="monoSmall" style={styles.fraction}>
        {photoText.fraction(index, count)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pills: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.row,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  pill: {
    width: space.sm,
    height: sizes.handleHeight,
    borderRadius: radii.pill,
    backgroundColor: colors.textHint,
  },
  current: { width: space.section, backgroundColor: colors.text },
  fraction: { marginLeft: space.xs },
});
