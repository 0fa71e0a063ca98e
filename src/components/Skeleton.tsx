import { useEffect } from 'react';
import {
  StyleSheet,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors, opacities, radii, space } from '../constants/theme';

const PULSE = { duration: 900 };

export interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({
  width,
  height = space.lg,
  radius = radii.small,
  style,
}: SkeletonProps) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(opacities.disabled, PULSE), -1, true));
  }, [opacity]);
  return (
    <Animated.View
      aria-hidden
      style={[
        styles.block,
        { width, height, borderRadius: radius },
        style,
        { opacity },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.raised },
});
