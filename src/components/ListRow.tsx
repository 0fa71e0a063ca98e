import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, space, type Tone } from '../constants/theme';
import { AppText } from './AppText';
import { IconDisc } from './IconDisc';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  icon?: LucideIcon;
  tone?: Tone;
  title: string;
  detail?: string;
  /** Takes the place of a pressable row's chevron. */
  trailing?: ReactNode;
}

/** A row of a `flush` card. */
export function ListRow({
  icon,
  tone,
  title,
  detail,
  onPress,
  trailing = onPress && (
    <ChevronRight size={sizes.icon} color={colors.textHint} />
  ),
  style,
  ...rest
}: ListRowProps) {
  const content = (
    <>
      {icon && <IconDisc icon={icon} tone={tone} />}
      <View style={styles.words}>
        <AppText variant="bodyStrong">{title}</AppText>
        {detail ? (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.row, style]} {...rest}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.row,
  },
  words: { flex: 1 },
});
