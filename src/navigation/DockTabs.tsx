import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useLeadLink } from '../hooks/useLeadLink';
import { useLeadCounts } from '../hooks/useLeads';
import { useMembership } from '../hooks/useMembership';
import { DashboardScreen } from '../screens/DashboardScreen';
import { InventoryScreen } from '../screens/InventoryScreen';
import { LeadsScreen } from '../screens/LeadsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import type { TabRoutes } from '../types/navigation';
import { Dock } from './Dock';
import { navigatorProps } from './options';

const Tab = createBottomTabNavigator<TabRoutes>();

const renderDock = (props: BottomTabBarProps) => <Dock {...props} />;

export function DockTabs() {
  const { permissions } = useMembership();
  const newLeads = useLeadCounts()?.new;
  useLeadLink();
  return (
    <Tab.Navigator {...navigatorProps} tabBar={renderDock}>
      {permissions.viewDashboard && (
        <Tab.Screen name="Dashboard" component={DashboardScreen} />
      )}
      <Tab.Screen name="Inventory" component={InventoryScreen} />
      {permissions.workLeads && (
        <Tab.Screen
          name="Leads"
          component={LeadsScreen}
          options={{ tabBarBadge: newLeads || undefined }}
        />
      )}
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
