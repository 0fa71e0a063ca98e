import { AppProviders, type AppProps } from './src/components/AppProviders';
import { RootNavigator } from './src/navigation/RootNavigator';

export function App(props: AppProps) {
  return (
    <AppProviders {...props}>
      <RootNavigator />
    </AppProviders>
  );
}
