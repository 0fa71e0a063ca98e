import type { AgeBand } from '@lotlight/domain/vehicle';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Dashboard: undefined;
  Inventory: { age?: AgeBand } | undefined;
  Leads: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  SignIn: undefined;
  RecoverPassword: { email: string };
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Switcher: undefined;
  ChangePassword: undefined;
  VehicleDetail: { vehicleId: string };
  EditVehicle: { vehicleId: string };
  AddVehicle: { vin?: string } | undefined;
  VehicleLeads: { vehicleId: string };
  LeadDetail: { leadId: string };
  EditLead: { leadId: string };
  AddLead: { vehicleId?: string } | undefined;
};

export type ScreenProps<Name extends keyof StackRoutes | keyof TabRoutes> =
  Name extends keyof TabRoutes
    ? CompositeScreenProps<
        BottomTabScreenProps<TabRoutes, Name>,
        NativeStackScreenProps<StackRoutes>
      >
    : NativeStackScreenProps<StackRoutes, Name & keyof StackRoutes>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
