import { View, type ViewStyle } from 'react-native';
import type { GradientProps } from '../../../src/services/device';

export function Gradient({
  colors,
  locations,
  start = { x: 0.5, y: 0 },
  end = { x: 0.5, y: 1 },
  style,
  ...viewProps
}: GradientProps) {
  const angle = Math.atan2(end.x - start.x, start.y - end.y);
  const stops = colors.map((color, index) => {
    const location = locations?.[index];
    return location === undefined ? color : `${color} ${location * 100}%`;
  });
  const fill = { backgroundImage: `linear-gradient(${angle}rad, ${stops})` };
  return <View {...viewProps} style={[style, fill as ViewStyle]} />;
}
