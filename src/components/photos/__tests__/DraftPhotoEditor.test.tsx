import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../../test/app/renderApp';
import { createTestDevice } from '../../../../test/device/testDevice';
import { createFakeApi } from '../../../../test/fakeApi';
import { useUnsentPhotos } from '../../../stores/unsentPhotos';
import { DraftPhotoEditor } from '../DraftPhotoEditor';

async function press(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => {
    fireEvent.press(button);
  });
}

async function addPhotos(source, script) {
  useUnsentPhotos.setState({ photos: [] });
  const { adapter, addMember } = createFakeApi();
  const device = createTestDevice(script);
  await renderApp({
    adapter,
    device,
    session: addMember().session,
    ui: <DraftPhotoEditor />,
  });
  await press('Add photos');
  await press(source);
  return device;
}

const order = () => useUnsentPhotos.getState().photos.map(({ file }) => file);

it('reorders without dragging, and deletes only after asking', async () => {
  const device = await addPhotos(/Choose from library/, { library: 3 });
  await press('Photo 3 of 3');
  await press('Make it the cover');
  expect(order()).toEqual(['photo-3.jpg', 'photo-1.jpg', 'photo-2.jpg']);

  await press('Delete photo 2');
  await press('Cancel');
  expect(order()).toHaveLength(device.files.size);
  await press('Delete photo 2');
  await press('Delete');
  expect(order()).toEqual(['photo-3.jpg', 'photo-2.jpg']);
});

it('takes 30 of a larger pick and says why', async () => {
  await addPhotos(/Choose from library/, { library: 35 });
  expect(
    await screen.findByText('A vehicle holds at most 30 photos.'),
  ).toBeOnTheScreen();
  expect(order()).toHaveLength(30);
  expect(screen.queryByRole('button', { name: 'Add photos' })).toBeNull();
});

it('keeps the camera open from shot to shot, up to the 30th photo', async () => {
  await addPhotos(/Choose from library/, { library: 28 });
  await press('Add photos');
  await press(/Take photos/);
  await press('Take photo');
  await press('Take photo');
  expect(order()).toHaveLength(30);
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
});

it('says so when a shot could not be kept', async () => {
  await addPhotos(/Take photos/, { storageFull: true });
  await press('Take photo');
  expect(screen.getByText(/That photo wasn’t saved/)).toBeOnTheScreen();
});

it('explains a denied library and links to the settings', async () => {
  const device = await addPhotos(/Choose from library/, { library: 'denied' });
  expect(
    await screen.findByText(/isn’t allowed to open your photos/),
  ).toBeOnTheScreen();
  await press('Open settings');
  expect(device.openedLinks).toEqual(['app-settings:']);
});

it('is ready again after a cancelled pick', async () => {
  await addPhotos(/Choose from library/, { library: 'cancelled' });
  expect(
    await screen.findByRole('button', { name: 'Add photos' }),
  ).toBeEnabled();
  expect(order()).toEqual([]);
});
