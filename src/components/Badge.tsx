import { StyleSheet, View } from 'react-native';
import { radii, sizes, space, tones, type Tone } from '../constants/theme';
import { AppText } from './AppText';

export interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps) {
  const { ink, tint } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      <AppText variant="micro" numberOfLines={1} style={{ color: ink }}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: sizes.badge,
    justifyContent: 'center',
    paddingHorizontal: space.row,
    borderRadius: radii.pill,
  },
});
