import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { cancelDialog, confirm } from '../../stores/dialog';
import { AppFrame } from '../AppFrame';
import { Dialog } from '../Dialog';
import { FullScreen } from '../FullScreen';
import { OverlayHost } from '../OverlayHost';

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

function renderFullScreen() {
  const onClose = jest.fn();
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <OverlayHost>
        <AppFrame>
          <FullScreen title="Camera" onClose={onClose}>
            <View testID="viewfinder" />
          </FullScreen>
        </AppFrame>
        <Dialog />
      </OverlayHost>
    </SafeAreaInsetsContext>,
  );
  return { onClose };
}

function openDialog(confirmLabel) {
  let result;
  act(() => {
    result = confirm({ title: `${confirmLabel}?`, confirmLabel });
  });
  return result;
}

const getButton = name => screen.getByRole('button', { name });

const getInheritedPaddingTop = element =>
  StyleSheet.flatten(element.props.style)?.paddingTop ??
  getInheritedPaddingTop(element.parent);

afterEach(() =>
  act(() => {
    cancelDialog();
    onlineManager.setOnline(true);
  }),
);

test('a dialog can be confirmed above a full-screen view', async () => {
  renderFullScreen();
  const result = openDialog('Remove');
  fireEvent.press(getButton('Remove'));

  expect(await result).toBe(true);
  expect(screen.getByTestId('viewfinder')).toBeOnTheScreen();
});

test('only the topmost overlay is exposed to screen readers', () => {
  renderFullScreen();
  openDialog('Remove');
  expect(screen.queryByTestId('viewfinder')).toBeNull();
});

test('a dialog that is replaced resolves to false', async () => {
  renderFullScreen();
  const result = openDialog('Remove');
  openDialog('Sell');
  expect(await result).toBe(false);
});

test('the system back action closes only the topmost overlay', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const { onClose } = renderFullScreen();
  const result = openDialog('Remove');
  if (Platform.OS === 'android') {
    act(() => addListener.mock.lastCall[1]());
  } else {
    fireEvent(getButton('Remove'), 'accessibilityEscape');
  }

  expect(await result).toBe(false);
  expect(onClose).not.toHaveBeenCalled();
});

test('a full-screen view keeps the top inset while offline', () => {
  onlineManager.setOnline(false);
  renderFullScreen();
  expect(getInheritedPaddingTop(screen.getByTestId('viewfinder'))).toBe(47);
});
