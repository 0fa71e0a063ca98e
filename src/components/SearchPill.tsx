import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { commonText } from '../constants/text/common';
import { colors, radii, sizes, space } from '../constants/theme';
import type { LabelledAction } from '../types/action';
import { BareInput, type BareInputProps } from './BareInput';
import { IconButton } from './IconButton';

export interface SearchPillProps extends Omit<BareInputProps, 'style'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** The round accent button at the pill's end. */
  action?: Required<LabelledAction>;
  style?: StyleProp<ViewStyle>;
}

export function SearchPill({
  label,
  action,
  style,
  ...input
}: SearchPillProps) {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.pill, focused && styles.focused, style]}>
      <Search size={sizes.icon} color={colors.textSecondary} />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
        {...input}
      />
      {input.value !== '' && (
        <IconButton
          icon={X}
          label={commonText.clearSearch}
          onPress={() => input.onChangeText('')}
        />
      )}
      {action && <IconButton variant="accent" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xxs,
    borderRadius: radii.pill,
    borderWidth: sizes.hairline,
    borderColor: colors.hairlineStrong,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  input: { marginLeft: space.row },
});
