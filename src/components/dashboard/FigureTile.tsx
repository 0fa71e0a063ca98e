import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space, typography, type Tone } from '../../constants/theme';
import { useWidth } from '../../hooks/useWidth';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconDisc } from '../IconDisc';

/** A monospace character's width, as a share of the font size. */
const CHARACTER_WIDTH = 0.6;

export interface FigureTileProps {
  icon: LucideIcon;
  tone: Tone;
  label: string;
  figure: string;
}

export function FigureTile({ icon, tone, label, figure }: FigureTileProps) {
  const { width, onLayout } = useWidth();
  const { fontScale } = useWindowDimensions();
  // A sum is never cut short or rounded: it shrinks to fit.
  const fontSize = Math.min(
    typography.figure.fontSize * fontScale,
    (width || Infinity) / (figure.length * CHARACTER_WIDTH),
  );
  const lineHeight = typography.figure.lineHeight * fontScale;
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${figure}`}
      style={styles.tile}
    >
      <IconDisc icon={icon} tone={tone} />
      <View onLayout={onLayout}>
        <AppText
          variant="figure"
          allowFontScaling={false}
          numberOfLines={1}
          style={{ fontSize, lineHeight }}
        >
          {figure}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: space.md },
});
