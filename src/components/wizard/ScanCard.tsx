import { StyleSheet, useWindowDimensions } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { vinText } from '../../constants/text/wizard';
import { colors, radii, sizes, space } from '../../constants/theme';
import { useDevice } from '../../services/device';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

const CORNERS =
  'M2 22V12Q2 2 12 2h12M176 2h12q10 0 10 10v10M198 62v10q0 10-10 10h-12M24 82H12Q2 82 2 72V62';
/** The widths of bars and gaps, in turn. */
const BARS = [2, 3, 5, 2, 2, 5, 2, 2, 6, 3, 2, 2, 4, 5, 2, 3];
/** In a shorter window, the illustration would push the VIN field off screen. */
const MIN_HEIGHT_FOR_ILLUSTRATION = 680;

export function ScanCard({ onPress }: { onPress: () => void }) {
  const { Gradient } = useDevice();
  const { height } = useWindowDimensions();
  return (
    <Touchable
      aria-label={vinText.scan}
      accessibilityHint={vinText.scanHint}
      onPress={onPress}
      style={styles.card}
    >
      <Gradient
        colors={[colors.accentTint, colors.clear]}
        style={StyleSheet.absoluteFill}
      />
      {height >= MIN_HEIGHT_FOR_ILLUSTRATION && (
        <Svg width={200} height={84} fill="none" style={styles.picture}>
          <Path
            d="M22 42h157"
            stroke={colors.textSecondary}
            strokeWidth={44}
            strokeDasharray={BARS}
          />
          <Path
            d={`${CORNERS}M12 42h176`}
            stroke={colors.accent}
            strokeWidth={3}
            strokeLinecap="round"
          />
        </Svg>
      )}
      <AppText variant="title">{vinText.scan}</AppText>
      <AppText variant="caption" color="textSecondary" style={styles.hint}>
        {vinText.scanHint}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: space.xs,
    padding: space.xl,
    overflow: 'hidden',
    borderRadius: radii.hero,
    borderWidth: sizes.hairline,
    borderColor: colors.accentEdge,
    backgroundColor: colors.card,
  },
  picture: { marginBottom: space.lg },
  hint: { textAlign: 'center' },
});
