import { useNavigation } from '@react-navigation/native';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { StyleSheet, View } from 'react-native';
import { commonText } from '../constants/text/common';
import { colors, radii, sizes, space } from '../constants/theme';
import { useMembership } from '../hooks/useMembership';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** The active dealership's name, which opens the switcher. */
export function DealershipPill({ overlay }: { overlay?: boolean }) {
  const navigation = useNavigation();
  const { name } = useMembership().dealership;
  return (
    <Touchable
      aria-label={commonText.switchDealership(name)}
      onPress={() => navigation.navigate('Switcher')}
      style={styles.target}
    >
      <View style={[styles.pill, overlay && styles.overlay]}>
        <AppText variant="label" numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
        <View>
          <ChevronsUpDown size={sizes.iconSmall} color={colors.accent} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, flexShrink: 1, justifyContent: 'center' },
  pill: {
    minHeight: sizes.iconDisc,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRadius: radii.pill,
    borderWidth: sizes.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  overlay: {
    backgroundColor: colors.scrim,
    borderColor: colors.hairlineStrong,
  },
  name: { flexShrink: 1 },
});
