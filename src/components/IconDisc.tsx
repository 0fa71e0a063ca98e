import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, tones, type Tone } from '../constants/theme';

export interface IconDiscProps {
  icon: LucideIcon;
  tone?: Tone;
  large?: boolean;
}

export function IconDisc({
  icon: Icon,
  tone = 'neutral',
  large,
}: IconDiscProps) {
  const { ink, tint } = tones[tone];
  return (
    <View
      style={[styles.disc, large && styles.large, { backgroundColor: tint }]}
    >
      <Icon size={large ? sizes.iconLarge : sizes.iconSmall} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: sizes.iconDisc,
    height: sizes.iconDisc,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  large: { width: sizes.emblem, height: sizes.emblem },
});
