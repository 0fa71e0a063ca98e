import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../../test/app/renderApp';
import { createFakeApi } from '../../../../test/fakeApi';
import { useUnsentPhotos } from '../../../stores/unsentPhotos';
import { press } from './driver';

// Storage as version 1 wrote it. If this test fails, add a migration to the
// store and leave these values unchanged.
const DRAFT_V1 = {
  id: '6f1c0d9e2b7a4c58a3d1e0f9b8c7d6e5',
  step: 5,
  source: 'manual',
  distanceUnit: 'mi',
  values: {
    vin: '',
    chassisNumber: '7R02C123456',
    year: '1967',
    make: 'Ford',
    model: 'Mustang',
    trim: '',
    specs: {
      body: 'Coupe',
      engine: '',
      fuel: '',
      transmission: '',
      drive: '',
      doors: '2',
      seats: '',
    },
    features: [],
    priceCents: '19,500',
    mileage: '48,208',
    exteriorColor: '',
    interiorColor: '',
    stockNumber: '',
    inStockOn: '',
    description: '',
  },
};
const PHOTO_V1 = { vehicleId: null, file: 'photo.jpg' };

const writeStorageV1 = (key, state) =>
  AsyncStorage.setItem(key, JSON.stringify({ version: 1, state }));

it('saves a draft and uploads its photo from version 1 storage', async () => {
  const fake = createFakeApi();
  const member = fake.addMember('owner');
  const owner = `${member.user.id}:${member.dealership.id}`;
  await writeStorageV1('vehicleDrafts', { [owner]: DRAFT_V1 });
  await writeStorageV1('unsentPhotos', { photos: [{ ...PHOTO_V1, owner }] });
  await useUnsentPhotos.persist.rehydrate();

  await renderApp({ adapter: fake.adapter, session: member.session });
  await press('New vehicle');
  await press('Save vehicle');

  await waitFor(() => expect(useUnsentPhotos.getState().photos).toEqual([]));
  const { body } = await member.get('/vehicles');
  expect(body.items).toMatchObject([
    { model: 'Mustang', priceCents: 1_950_000, coverPath: expect.any(String) },
  ]);
});
