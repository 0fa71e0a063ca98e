import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';
import { colors, sizes, space } from '../constants/theme';
import { AppText } from './AppText';
import { FieldFrame, fieldStyles, type FieldFrameProps } from './FieldFrame';
import { Touchable } from './Touchable';

export interface SelectFieldProps extends FieldFrameProps {
  value: string | null | undefined;
  placeholder?: string;
  icon?: LucideIcon;
  disabled?: boolean;
  onPress: () => void;
}

/** Looks like a text field, and opens a sheet. */
export function SelectField({
  value,
  placeholder,
  icon: Icon = ChevronDown,
  disabled,
  onPress,
  ...frame
}: SelectFieldProps) {
  return (
    <FieldFrame {...frame}>
      <Touchable
        aria-label={value ? `${frame.label}: ${value}` : frame.label}
        disabled={disabled}
        onPress={onPress}
        style={[fieldStyles.box, Boolean(frame.error) && fieldStyles.invalid]}
      >
        <AppText
          variant="input"
          color={value ? 'text' : 'textHint'}
          style={styles.value}
        >
          {value || placeholder}
        </AppText>
        <Icon size={sizes.icon} color={colors.textSecondary} />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, minWidth: 0, paddingVertical: space.sm },
});
