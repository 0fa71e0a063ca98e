import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '../constants/theme';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  variant?: 'plain' | 'raised' | 'accent' | 'overlay';
}

export function IconButton({
  icon: Icon,
  label,
  variant = 'plain',
  style,
  ...rest
}: IconButtonProps) {
  return (
    <Touchable aria-label={label} style={[styles.target, style]} {...rest}>
      <View style={[styles.disc, variant !== 'plain' && styles[variant]]}>
        <Icon
          size={sizes.icon}
          color={variant === 'accent' ? colors.onAccent : colors.text}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: sizes.touch, height: sizes.touch, padding: space.xxs },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  raised: {
    backgroundColor: colors.raised,
    borderWidth: sizes.hairline,
    borderColor: colors.hairline,
  },
  accent: { backgroundColor: colors.accent, margin: space.xxs },
  overlay: {
    backgroundColor: colors.scrim,
    borderWidth: sizes.hairline,
    borderColor: colors.hairlineStrong,
  },
});
