import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, sizes, space } from '../constants/theme';

export interface CardProps extends ViewProps {
  /** Leaves the side padding to the rows inside. */
  flush?: boolean;
}

export function Card({ flush, style, ...rest }: CardProps) {
  return (
    <View
      style={[styles.card, flush ? styles.flush : styles.padded, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.tile,
    borderWidth: sizes.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  padded: { padding: space.lg },
  flush: { paddingVertical: space.xs },
});
