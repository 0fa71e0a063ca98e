import NetInfo from '@react-native-community/netinfo';
import { act, render } from '@testing-library/react-native';
import { App } from '../../App';
import { AppProviders } from '../../src/components/AppProviders';
import { useMembershipsQuery } from '../../src/hooks/useMemberships';
import { navigatorProps } from '../../src/navigation/options';
import { Stack } from '../../src/navigation/Stack';
import { saveSession } from '../../src/services/session/savedSession';
import { useDealerships } from '../../src/stores/dealerships';
import { createTestDevice } from '../device/testDevice';

export const API_URL = 'https://api.lotlight.test';

/**
 * Starts the app on an axios adapter. With a `session` it starts signed in, and
 * with `ui` it shows only that, as a screen of the user's one dealership.
 */
export async function renderApp({
  adapter,
  session,
  ui,
  device = createTestDevice(),
}) {
  if (session) {
    await saveSession(device.secureStorage, session);
  }
  const props = { adapter, device, apiUrl: API_URL };
  const view = render(
    ui ? (
      <AppProviders {...props}>
        <OnlyScreen>{ui}</OnlyScreen>
      </AppProviders>
    ) : (
      <App {...props} appVersion="1.2.3" />
    ),
  );
  await act(async () => {});
  return { ...view, device };
}

function OnlyScreen({ children }) {
  useMembershipsQuery();
  return (
    useDealerships(state => state.activeId) && (
      <Stack.Navigator {...navigatorProps}>
        <Stack.Screen name="Tabs">{() => children}</Stack.Screen>
      </Stack.Navigator>
    )
  );
}

/** Tells the app, as the system would, that the network went or came back. */
export function setNetwork(isConnected) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  return act(async () => listener({ isConnected }));
}
