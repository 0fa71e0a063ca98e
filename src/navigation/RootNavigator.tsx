import { useLeadLink } from '../hooks/useLeadLink';
import { RecoverPasswordScreen } from '../screens/RecoverPasswordScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SwitcherScreen } from '../screens/SwitcherScreen';
import { useDealerships } from '../stores/dealerships';
import { useSession } from '../stores/session';
import { navigatorProps } from './options';
import { Stack } from './Stack';
import { Workspace } from './Workspace';

export function RootNavigator() {
  const signedIn = useSession(state => state.session !== null);
  const atDealership = useDealerships(state => state.activeId !== null);
  if (!signedIn) {
    return <Entrance />;
  }
  return atDealership ? <Workspace /> : <Lobby />;
}

function Entrance() {
  return (
    <Stack.Navigator {...navigatorProps}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="RecoverPassword" component={RecoverPasswordScreen} />
    </Stack.Navigator>
  );
}

function Lobby() {
  useLeadLink();
  return (
    <Stack.Navigator {...navigatorProps}>
      <Stack.Screen name="Switcher" component={SwitcherScreen} />
    </Stack.Navigator>
  );
}
