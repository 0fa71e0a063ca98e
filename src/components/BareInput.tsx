import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, use, type ComponentType, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, sizes, typography } from '../constants/theme';

export const InsideSheetContext = createContext(false);

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

// It forwards its ref to a TextInput, but types it as gesture-handler's.
const SheetInput = BottomSheetTextInput as ComponentType<BareInputProps>;

/** An input without a frame. In a sheet, it lifts the sheet over the keyboard. */
export function BareInput({ style, ...rest }: BareInputProps) {
  const Input = use(InsideSheetContext) ? SheetInput : TextInput;
  return (
    <Input
      placeholderTextColor={colors.textHint}
      selectionColor={colors.accent}
      keyboardAppearance="dark"
      style={[styles.input, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  // No line height: it pushes a one-line input's text off centre on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    padding: 0,
    color: colors.text,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    // The frame around it shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
