import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { fonts, sizes, space, typography } from '../constants/theme';
import { AppText } from './AppText';
import { BareInput, type BareInputProps } from './BareInput';
import { FieldFrame, fieldStyles, type FieldFrameProps } from './FieldFrame';

export interface TextFieldProps
  extends FieldFrameProps, Omit<BareInputProps, 'style'> {
  prefix?: string;
  suffix?: string;
  /** A button or swatch at the field's end. */
  trailing?: ReactNode;
  mono?: boolean;
}

export function TextField({
  label,
  error,
  hint,
  style,
  prefix,
  suffix,
  trailing,
  mono,
  numberOfLines = 4,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const [focused, setFocused] = useState(false);
  const minHeight = numberOfLines * typography.input.lineHeight + 2 * space.md;
  return (
    <FieldFrame label={label} error={error} hint={hint} style={style}>
      <View
        style={[
          fieldStyles.box,
          focused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
        ]}
      >
        {prefix ? <Affix text={prefix} /> : null}
        <BareInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error || hint}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            mono && styles.mono,
            input.multiline && [styles.area, { minHeight }],
          ]}
          {...input}
        />
        {suffix ? <Affix text={suffix} /> : null}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </FieldFrame>
  );
}

function Affix({ text }: { text: string }) {
  return (
    <AppText variant="mono" color="textSecondary">
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  mono: { fontFamily: fonts.mono },
  area: {
    paddingVertical: space.md,
    lineHeight: typography.input.lineHeight,
    textAlignVertical: 'top',
  },
  trailing: {
    minWidth: sizes.touch,
    marginRight: -space.row,
    alignItems: 'center',
  },
});
