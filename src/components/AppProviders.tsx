import { NavigationContainer } from '@react-navigation/native';
import type { AxiosAdapter } from 'axios';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { colors } from '../constants/theme';
import { SessionKeeperContext } from '../hooks/useSessionKeeper';
import { navigationTheme } from '../navigation/options';
import { DeviceProvider, type Device } from '../services/device';
import { createHttpClient } from '../services/http/client';
import { createSessionKeeper } from '../services/session/sessionKeeper';
import { watchLinks } from '../stores/incomingLinks';
import { AppFrame } from './AppFrame';
import { CrashBoundary } from './CrashBoundary';
import { Dialog } from './Dialog';
import { IdentityScope } from './IdentityScope';
import { MembershipProvider } from './MembershipProvider';
import { OverlayHost } from './OverlayHost';
import { Toasts } from './Toasts';

export interface AppProps {
  device: Device;
  apiUrl: string;
  /** What carries axios's requests, if not the platform's own network. */
  adapter?: AxiosAdapter;
}

export function AppProviders({
  device,
  apiUrl,
  adapter,
  children,
}: PropsWithChildren<AppProps>) {
  const [http] = useState(() => createHttpClient(apiUrl, adapter));
  const [keeper] = useState(() => createSessionKeeper(http, device));
  const [restored, setRestored] = useState(false);

  useEffect(() => http.watchConnection(), [http]);
  useEffect(() => watchLinks(device.links), [device]);
  useEffect(() => keeper.watchReconnection(), [keeper]);
  useEffect(() => {
    if (restored) {
      return keeper.watchDealerships();
    }
    void keeper.restore().then(() => setRestored(true));
  }, [keeper, restored]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DeviceProvider device={device}>
          <SessionKeeperContext value={keeper}>
            <CrashBoundary>
              {restored && (
                <IdentityScope http={http}>
                  <MembershipProvider>
                    <NavigationContainer
                      theme={navigationTheme}
                      documentTitle={{ enabled: false }}
                    >
                      <OverlayHost>
                        <AppFrame>{children}</AppFrame>
                        <Dialog />
                      </OverlayHost>
                    </NavigationContainer>
                  </MembershipProvider>
                </IdentityScope>
              )}
            </CrashBoundary>
          </SessionKeeperContext>
        </DeviceProvider>
        <Toasts />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
