import CarFront from 'lucide-react-native/icons/car-front';
import Gauge from 'lucide-react-native/icons/gauge';
import Inbox from 'lucide-react-native/icons/inbox';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Touchable } from '../components/Touchable';
import { dockText } from '../constants/text/dock';
import { colors, radii, sizes, space } from '../constants/theme';
import type { TabRoutes } from '../types/navigation';

const ICONS = { Dashboard: Gauge, Inventory: CarFront, Leads: Inbox, Settings };
const HIGHEST_COUNT = 99;

export interface DockTabProps {
  name: keyof TabRoutes;
  selected: boolean;
  count: number;
  onPress: () => void;
}

/** Like a system tab, its text keeps its size; on iOS a long press enlarges it. */
export function DockTab({ name, selected, count, onPress }: DockTabProps) {
  const Icon = ICONS[name];
  const label = dockText[name];
  const ink = selected ? 'accent' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={count ? dockText.withCount(label, count) : label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon size={sizes.icon} color={colors[ink]} />
      <AppText
        variant="micro"
        color={ink}
        allowFontScaling={false}
        numberOfLines={1}
      >
        {label}
      </AppText>
      {count > 0 && (
        <View style={styles.count}>
          <AppText variant="micro" color="onAccent" allowFontScaling={false}>
            {count > HIGHEST_COUNT ? `${HIGHEST_COUNT}+` : count}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    minWidth: sizes.touch,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  count: {
    position: 'absolute',
    top: space.xs + space.xxs,
    left: '54%',
    minWidth: sizes.iconSmall,
    height: sizes.iconSmall,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
