import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../constants/theme';
import { swatchFor } from '../../utils/swatchFor';

export interface SwatchProps {
  colorName: string;
  size: number;
}

/** Draws nothing for a name that holds no known colour. */
export function Swatch({ colorName, size }: SwatchProps) {
  const backgroundColor = swatchFor(colorName);
  return backgroundColor ? (
    <View
      style={[styles.swatch, { width: size, height: size, backgroundColor }]}
    />
  ) : null;
}

const styles = StyleSheet.create({
  swatch: {
    borderRadius: radii.pill,
    borderWidth: sizes.hairline,
    borderColor: colors.textHint,
  },
});
