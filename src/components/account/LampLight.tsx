import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../../constants/theme';

/** A lot lamp's glow, falling from the top of the page. */
export function LampLight() {
  const id = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={id} cx="30%" cy="-15%" fx="30%" fy="-15%" r="70%">
            <Stop offset={0} stopColor={colors.accent} stopOpacity={0.55} />
            <Stop
              offset={0.5}
              stopColor={colors.accentDeep}
              stopOpacity={0.18}
            />
            <Stop offset={1} stopColor={colors.accentDeep} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
