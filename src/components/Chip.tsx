import { groupDigits } from '@lotlight/domain/numbers';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface ChipProps {
  label: string;
  selected?: boolean;
  count?: number;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Without it the chip is a plain tag. */
  onPress?: () => void;
  role?: 'button' | 'radio' | 'checkbox' | 'tab';
  disabled?: boolean;
}

export function Chip({
  label,
  selected = false,
  count,
  icon: Icon,
  leading,
  onPress,
  role = 'button',
  disabled,
}: ChipProps) {
  const ink = selected ? 'accent' : 'text';
  const pill = (
    <View style={[styles.pill, selected && styles.selected]}>
      {leading}
      {Icon && <Icon size={sizes.iconSmall} color={colors[ink]} />}
      <AppText variant="label" color={ink} style={styles.label}>
        {label}
      </AppText>
      {count !== undefined && (
        <AppText variant="monoSmall" color={selected ? ink : 'textSecondary'}>
          {groupDigits(count)}
        </AppText>
      )}
    </View>
  );
  if (!onPress) {
    return pill;
  }
  return (
    <Touchable
      role={role}
      aria-checked={
        role === 'radio' || role === 'checkbox' ? selected : undefined
      }
      aria-selected={role === 'tab' ? selected : undefined}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touch,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  pill: {
    minHeight: sizes.chip,
    minWidth: sizes.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs + space.xxs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
    borderWidth: sizes.hairline,
    borderColor: colors.hairlineStrong,
    backgroundColor: colors.card,
  },
  selected: {
    backgroundColor: colors.accentTint,
    borderColor: colors.accentEdge,
  },
  label: { flexShrink: 1 },
});
