import { AppProviders, type AppProps } from './src/components/AppProviders';
import { AppVersionContext } from './src/hooks/useAppVersion';
import { RootNavigator } from './src/navigation/RootNavigator';

export function App({
  appVersion,
  ...props
}: AppProps & { appVersion: string }) {
  return (
    <AppVersionContext value={appVersion}>
      <AppProviders {...props}>
        <RootNavigator />
      </AppProviders>
    </AppVersionContext>
  );
}
