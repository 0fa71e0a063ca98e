import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '../../constants/theme';

const CORNERS = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;

/** A guide only: a code anywhere in the picture is read. */
export function AimingBox() {
  return (
    <View style={styles.overlay}>
      <View style={styles.shade} />
      <View style={styles.band}>
        <View style={styles.shade} />
        <View style={styles.box}>
          {CORNERS.map(corner => (
            <View key={corner} style={[styles.corner, styles[corner]]} />
          ))}
        </View>
        <View style={styles.shade} />
      </View>
      <View style={styles.shade} />
    </View>
  );
}

const OUT = -space.xs;

const styles = StyleSheet.create({
  overlay: { flex: 1, pointerEvents: 'none' },
  shade: { flex: 1, backgroundColor: colors.scrim },
  band: { height: '36%', flexDirection: 'row', zIndex: 1 },
  box: { width: '88%', maxWidth: sizes.readableWidth, zIndex: 1 },
  corner: {
    position: 'absolute',
    width: space.xl,
    height: space.xl,
    borderTopWidth: space.xs,
    borderLeftWidth: space.xs,
    borderTopLeftRadius: radii.input,
    borderColor: colors.accent,
  },
  topLeft: { top: OUT, left: OUT },
  topRight: { top: OUT, right: OUT, transform: [{ rotate: '90deg' }] },
  bottomRight: { bottom: OUT, right: OUT, transform: [{ rotate: '180deg' }] },
  bottomLeft: { bottom: OUT, left: OUT, transform: [{ rotate: '270deg' }] },
});
