import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createTestDevice } from '../../../../test/device/testDevice';
import { shootLabel } from '../../../../test/pictures/vinLabel';
import { DeviceProvider, greyFrame } from '../../../services/device';
import { OverlayHost } from '../../OverlayHost';
import { VinScanner } from '../VinScanner';

const VIN = '1C4RDJDG2KC812376';

function renderScanner(script) {
  const device = createTestDevice(script);
  const onScanned = jest.fn();
  render(
    <DeviceProvider device={device}>
      <OverlayHost>
        <VinScanner visible onScanned={onScanned} onClose={jest.fn()} />
      </OverlayHost>
    </DeviceProvider>,
  );
  return { device, onScanned };
}

it('keeps looking past a bad frame until it sees a VIN', async () => {
  const { pixels, ...size } = await shootLabel(VIN);
  const { device, onScanned } = renderScanner({ frame: null });
  fireEvent.press(await screen.findByRole('switch', { name: 'Torch' }));
  expect(screen.getByRole('switch', { name: 'Torch' })).toBeChecked();

  device.script.frame = greyFrame(pixels, size, 'G');
  await waitFor(() => expect(onScanned.mock.calls).toEqual([[VIN]]));
});

it('explains a denial, links to the settings, and starts once allowed there', async () => {
  const { device } = renderScanner({ cameraAllowed: false });
  expect(
    await screen.findByText(/needs the camera to read VIN/),
  ).toBeOnTheScreen();
  await act(async () =>
    fireEvent.press(screen.getByRole('button', { name: 'Open settings' })),
  );
  expect(device.openedLinks).toEqual(['app-settings:']);

  device.script.cameraAllowed = true;
  await act(() => AppState.addEventListener.mock.lastCall[1]('active'));
  expect(screen.getByTestId('viewfinder')).toBeOnTheScreen();
});

it('offers another try when the camera does not start', async () => {
  const { device } = renderScanner({ hasCamera: false });
  const retry = await screen.findByRole('button', { name: 'Try again' });
  device.script.hasCamera = true;
  fireEvent.press(retry);
  expect(screen.getByTestId('viewfinder')).toBeOnTheScreen();
});
