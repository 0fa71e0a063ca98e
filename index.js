import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { nativeDevice } from './native';

/** The native projects pass `apiUrl` and `appVersion` as initial props. */
function Root({ apiUrl, appVersion }) {
  return <App device={nativeDevice} apiUrl={apiUrl} appVersion={appVersion} />;
}

AppRegistry.registerComponent(name, () => Root);
