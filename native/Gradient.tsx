import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from '../src/services/device';

export function Gradient({ colors, locations, ...rest }: GradientProps) {
  return (
    <LinearGradient
      colors={[...colors]}
      locations={locations?.slice()}
      {...rest}
    />
  );
}
