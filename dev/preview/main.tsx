import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';
import { App } from '../../App';
import { version } from '../../package.json';
import { fonts } from '../../src/constants/theme';
import { browserDevice } from './device';

for (const family of Object.values(fonts)) {
  const file = new URL(`../../src/assets/fonts/${family}.ttf`, import.meta.url);
  const face = new FontFace(family, `url(${file})`);
  document.fonts.add(face);
  // At once, as a phone has them, so that going offline loses none.
  void face.load();
}

// react-native-web has this only under its old name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: TextInput.State.currentlyFocusedField,
});

createRoot(document.getElementById('root')!).render(
  <App
    device={browserDevice}
    apiUrl={`${location.origin}/api`}
    appVersion={version}
  />,
);
