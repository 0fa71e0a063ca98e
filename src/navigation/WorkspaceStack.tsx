import { useMembership } from '../hooks/useMembership';
import { AddLeadScreen } from '../screens/AddLeadScreen';
import { AddVehicleScreen } from '../screens/AddVehicleScreen';
import { ChangePasswordScreen } from '../screens/ChangePasswordScreen';
import { EditLeadScreen } from '../screens/EditLeadScreen';
import { EditVehicleScreen } from '../screens/EditVehicleScreen';
import { LeadDetailScreen } from '../screens/LeadDetailScreen';
import { SwitcherScreen } from '../screens/SwitcherScreen';
import { VehicleDetailScreen } from '../screens/VehicleDetailScreen';
import { VehicleLeadsScreen } from '../screens/VehicleLeadsScreen';
import { DockTabs } from './DockTabs';
import { navigatorProps } from './options';
import { Stack } from './Stack';

/** A screen exists only while it is permitted, so losing a permission closes it. */
export function WorkspaceStack() {
  const { permissions } = useMembership();
  return (
    <Stack.Navigator {...navigatorProps}>
      <Stack.Screen name="Tabs" component={DockTabs} />
      <Stack.Screen name="Switcher" component={SwitcherScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="VehicleDetail" component={VehicleDetailScreen} />
      {permissions.editVehicles && (
        <>
          <Stack.Screen name="AddVehicle" component={AddVehicleScreen} />
          <Stack.Screen name="EditVehicle" component={EditVehicleScreen} />
        </>
      )}
      {permissions.workLeads && (
        <>
          <Stack.Screen name="LeadDetail" component={LeadDetailScreen} />
          <Stack.Screen name="VehicleLeads" component={VehicleLeadsScreen} />
          <Stack.Screen name="AddLead" component={AddLeadScreen} />
          <Stack.Screen name="EditLead" component={EditLeadScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
