import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { createFakeApi } from '../fakeApi';
import { renderApp } from './renderApp';

/** Does not await the handler, which may be waiting for a dialog. */
export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

// FlashList recycles its cells, so their order in the tree is not that on screen.
const placeOf = element => element.props.index ?? placeOf(element.parent);

const listedTitles = () =>
  screen
    .queryAllByTestId('vehicle-row')
    .sort((a, b) => placeOf(a) - placeOf(b))
    .map(row => within(row).getAllByText(/./)[0].props.children);

export const expectListed = titles =>
  waitFor(() => expect(listedTitles()).toEqual(titles));

/** Starts the app on Inventory. `colleague` added the cars, and can change them. */
export async function openInventory(
  cars,
  { role = 'manager', permissions } = {},
) {
  const fake = createFakeApi();
  const colleague = fake.addMember('owner');
  const { session } = fake.addMember(role, {
    dealership: colleague.dealership,
    permissions,
  });
  const saved = await Promise.all(cars.map(car => colleague.addVehicle(car)));
  await renderApp({ adapter: fake.adapter, session });
  await press('Inventory', 'tab');
  return { fake, colleague, saved };
}

/** Opens a lot's only car, a 2016 Honda CR-V at 20,000 with 48,208 miles. */
export async function openVehicle(fields = {}, member = {}) {
  const { fake, colleague, saved } = await openInventory([fields], member);
  const path = `/vehicles/${saved[0].id}`;
  fireEvent.press(await screen.findByTestId('vehicle-row'));
  await screen.findByText('Added to inventory');
  return {
    fake,
    colleague,
    colleagueSaves: changes => colleague.patch(path, changes),
    savedCar: async () => (await colleague.get(path)).body,
  };
}
