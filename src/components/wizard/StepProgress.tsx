import { StyleSheet, View } from 'react-native';
import { wizardText } from '../../constants/text/wizard';
import { colors, radii, sizes, space } from '../../constants/theme';

export interface StepProgressProps {
  index: number;
  count: number;
}

export function StepProgress({ index, count }: StepProgressProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={wizardText.progress}
      aria-valuemin={0}
      aria-valuemax={count}
      aria-valuenow={index + 1}
      style={styles.track}
    >
      {Array.from({ length: count }, (_, place) => (
        <View
          key={place}
          style={[styles.segment, place <= index && styles.reached]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: '100%',
    maxWidth: sizes.readableWidth,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: space.xs,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
  },
  segment: {
    flex: 1,
    height: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.hairlineStrong,
  },
  reached: { backgroundColor: colors.accent },
});
