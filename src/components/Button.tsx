import type { LucideIcon } from 'lucide-react-native';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors, radii, sizes, space } from '../constants/theme';
import { useSinglePress } from '../hooks/useSinglePress';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const INKS = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'red',
  ghost: 'accent',
} as const;

export type ButtonVariant = keyof typeof INKS;

export interface ButtonProps {
  label: string;
  /** Return a promise to keep the button busy until it settles. */
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  busy = false,
  disabled,
  compact,
  style,
}: ButtonProps) {
  const { handlePress, running } = useSinglePress(onPress);
  const isBusy = busy || running;
  const ink = INKS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={() => !busy && handlePress()}
      style={[styles.button, styles[variant], compact && styles.compact, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        Icon && (
          <Icon
            size={compact ? sizes.iconSmall : sizes.icon}
            color={colors[ink]}
          />
        )
      )}
      <AppText
        variant={compact ? 'label' : 'title'}
        color={ink}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderRadius: radii.pill,
  },
  compact: { minHeight: sizes.touch, paddingHorizontal: space.lg },
  primary: { backgroundColor: colors.accent },
  secondary: {
    backgroundColor: colors.raised,
    borderWidth: sizes.hairline,
    borderColor: colors.hairlineStrong,
  },
  danger: { backgroundColor: colors.redTint },
  ghost: { paddingHorizontal: space.md },
  label: { flexShrink: 1, textAlign: 'center' },
});
