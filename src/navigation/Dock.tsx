import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Touchable } from '../components/Touchable';
import { dockText } from '../constants/text/dock';
import { colors, radii, shadows, sizes, space } from '../constants/theme';
import { useKeyboardVisible } from '../hooks/useKeyboardVisible';
import { usePermission } from '../hooks/usePermission';
import { useDevice } from '../services/device';
import type { TabRoutes } from '../types/navigation';
import { DockTab } from './DockTab';

const ACTION_FILL = [colors.accent, colors.accentDeep];
const FADE = [colors.clear, colors.page];

export function Dock({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps) {
  const { Gradient } = useDevice();
  const mayAdd = usePermission('editVehicles');
  const isNarrow = useWindowDimensions().width < sizes.narrowPhone;
  if (useKeyboardVisible()) {
    return null;
  }

  const renderTabs = (routes: typeof state.routes) => (
    <View
      role="tablist"
      style={[styles.tabs, isNarrow ? styles.byLabel : { flex: routes.length }]}
    >
      {routes.map(({ key, name, params }) => (
        <DockTab
          key={key}
          name={name as keyof TabRoutes}
          selected={key === state.routes[state.index]?.key}
          count={Number(descriptors[key]?.options.tabBarBadge ?? 0)}
          onPress={() => {
            // Lets a list that is already showing scroll to its top.
            navigation.emit({
              type: 'tabPress',
              target: key,
              canPreventDefault: true,
            });
            navigation.navigate(name, params);
          }}
        />
      ))}
    </View>
  );
  const middle = Math.ceil(state.routes.length / 2);

  return (
    <View
      style={[
        styles.anchor,
        { paddingBottom: Math.max(insets.bottom, space.md) },
      ]}
    >
      <View style={styles.fade}>
        <Gradient colors={FADE} style={StyleSheet.absoluteFill} />
      </View>
      <View role="navigation" style={styles.dock}>
        {renderTabs(state.routes.slice(0, middle))}
        {mayAdd && (
          <Touchable
            aria-label={dockText.add}
            onPress={() => navigation.navigate('AddVehicle')}
            style={styles.action}
          >
            <Gradient colors={ACTION_FILL} style={styles.disc}>
              <Plus size={sizes.iconLarge} color={colors.onAccent} />
            </Gradient>
          </Touchable>
        )}
        {renderTabs(state.routes.slice(middle))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  dock: {
    width: '95%',
    maxWidth: sizes.dockWidth,
    height: sizes.dock,
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    borderRadius: radii.pill,
    borderWidth: sizes.hairline,
    borderColor: colors.hairlineStrong,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  tabs: { flexDirection: 'row' },
  byLabel: { flexGrow: 1 },
  action: {
    alignSelf: 'flex-start',
    marginTop: -space.row,
    borderRadius: radii.pill,
    boxShadow: shadows.glow,
  },
  disc: {
    width: sizes.dockAction,
    height: sizes.dockAction,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.dockAction / 2,
  },
});
