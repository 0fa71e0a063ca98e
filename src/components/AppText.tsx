import { Text, type TextProps } from 'react-native';
import { colors, typography } from '../constants/theme';

export type TextVariant = keyof typeof typography;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: keyof typeof colors;
}

// Large type grows less than body text, as the system's own titles do.
const LARGE_TYPE_MAX_SCALE = 1.4;

export function AppText({
  variant = 'body',
  color = variant === 'kicker' ? 'textSecondary' : 'text',
  style,
  ...rest
}: AppTextProps) {
  const isHeading = variant === 'headline' || variant === 'section';
  const isLarge = isHeading || variant === 'figure';
  return (
    <Text
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={isLarge ? LARGE_TYPE_MAX_SCALE : undefined}
      style={[typography[variant], { color: colors[color] }, style]}
      {...rest}
    />
  );
}
