import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../../constants/theme';
import { useDevice } from '../../services/device';
import { AppText } from '../AppText';

const FILL = [colors.accentEdge, colors.accentTint];

export function Initials({ name, round }: { name: string; round?: boolean }) {
  const { Gradient } = useDevice();
  const initials = name
    .split(/\s+/, 2)
    .map(([first]) => first)
    .join('')
    .toUpperCase();
  return (
    <Gradient colors={FILL} style={[styles.tile, round && styles.round]}>
      <AppText aria-hidden variant="title" allowFontScaling={false}>
        {initials}
      </AppText>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.button,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.row,
  },
  round: { borderRadius: sizes.button / 2 },
});
