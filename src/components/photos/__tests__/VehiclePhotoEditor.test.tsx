import { fireEvent, screen } from '@testing-library/react-native';
import { press } from '../../../../test/app/inventory';
import { renderApp, setNetwork } from '../../../../test/app/renderApp';
import { createFakeApi } from '../../../../test/fakeApi';
import { useUnsentPhotos } from '../../../stores/unsentPhotos';

beforeEach(() => useUnsentPhotos.setState({ photos: [] }));

async function addVehicleWithThreePhotos() {
  const fake = createFakeApi();
  const owner = fake.addMember('owner');
  const vehicle = await owner.addVehicle();
  for (let index = 0; index < 3; index++) {
    await owner.post(`/vehicles/${vehicle.id}/photos`);
  }
  return { fake, owner, vehicle };
}

async function openDetail(adapter, { session }) {
  await renderApp({ adapter, session });
  await press('Inventory', 'tab');
  fireEvent.press(await screen.findByTestId('vehicle-row'));
  await screen.findByRole('heading', { name: 'Photos' });
}

async function deleteFirstPhoto() {
  await press('Delete photo 1');
  await press('Delete');
}

it('hides every deleted photo while the requests are pending', async () => {
  const { fake, owner } = await addVehicleWithThreePhotos();
  const stallDeletes = config =>
    config.method === 'delete' ? new Promise(() => {}) : fake.adapter(config);
  await openDetail(stallDeletes, owner);
  await deleteFirstPhoto();
  await screen.findByText(/^2 of 30 photos/);
  await deleteFirstPhoto();
  expect(await screen.findByText(/^1 of 30 photos/)).toBeVisible();
});

it('restores a photo whose deletion fails', async () => {
  const { fake, owner } = await addVehicleWithThreePhotos();
  await openDetail(fake.adapter, owner);
  fake.fail(409, { matching: /^DELETE/ });
  await deleteFirstPhoto();
  await screen.findByText('Someone else changed this first');
  expect(await screen.findByText(/^3 of 30 photos/)).toBeVisible();
});

it('offers no change to saved photos while offline', async () => {
  const { fake, owner } = await addVehicleWithThreePhotos();
  await openDetail(fake.adapter, owner);
  fake.fail('network');
  await setNetwork(false);
  expect(screen.getByRole('button', { name: 'Add photos' })).toBeDisabled();
  expect(screen.queryByLabelText(/^Delete photo/)).toBeNull();
});

it('shows a failed upload above the specifications', async () => {
  const { fake, owner, vehicle } = await addVehicleWithThreePhotos();
  const failedUpload = {
    owner: `${owner.user.id}:${owner.dealership.id}`,
    vehicleId: vehicle.id,
    file: 'photo.jpg',
    failure: 'No connection',
  };
  useUnsentPhotos.setState({ photos: [failedUpload] });
  await openDetail(fake.adapter, owner);
  const [firstHeading] = screen.getAllByText(/^(Photos|Specifications)$/);
  expect(firstHeading).toHaveTextContent('Photos');
});
