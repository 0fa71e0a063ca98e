import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes, space } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';

export interface FieldFrameProps {
  label: string;
  error?: string;
  hint?: string;
  /** Lays out the whole field, label included. */
  style?: StyleProp<ViewStyle>;
}

/** A control's label above it, and its error or hint below. */
export function FieldFrame({
  label,
  error,
  hint,
  style,
  children,
}: FieldFrameProps & { children: ReactNode }) {
  useAnnouncement(error);
  const remark = error || hint;
  return (
    <View style={[styles.field, style]}>
      <AppText aria-hidden variant="label" color="textSecondary">
        {label}
      </AppText>
      {children}
      {remark ? (
        <AppText
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'red' : 'textHint'}
        >
          {remark}
        </AppText>
      ) : null}
    </View>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radii.input,
    borderWidth: sizes.hairline,
    borderColor: colors.hairlineStrong,
    backgroundColor: colors.sunken,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.red },
});

const styles = StyleSheet.create({
  field: { gap: space.xs + space.xxs },
});
