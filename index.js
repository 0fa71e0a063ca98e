import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { nativeDevice } from './native';

/** The native projects pass `apiUrl` from their build settings. */
function Root({ apiUrl }) {
  return <App device={nativeDevice} apiUrl={apiUrl} />;
}

AppRegistry.registerComponent(name, () => Root);
