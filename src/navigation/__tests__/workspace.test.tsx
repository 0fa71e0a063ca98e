import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp, setNetwork } from '../../../test/app/renderApp';
import { createFakeApi } from '../../../test/fakeApi';

let fake;
beforeEach(() => {
  fake = createFakeApi();
});

async function openAs({ session }) {
  const app = await renderApp({ ...fake, session });
  await screen.findByRole('tab', { name: 'Settings' });
  return app;
}

const press = async (role, name) =>
  fireEvent.press(await screen.findByRole(role, { name }));

const dock = () =>
  screen
    .getAllByLabelText(/^(Dashboard|Inventory|New vehicle|Leads|Settings)$/)
    .map(tab => tab.props.accessibilityLabel);

async function linkToLead(member) {
  const { body } = await member.post('/leads', { buyerName: 'Dana Whitlock' });
  return `com.lotlight.app://leads/${body.id}?dealership=${member.dealership.id}`;
}

test.each([
  [
    'manager',
    {},
    ['Dashboard', 'Inventory', 'New vehicle', 'Leads', 'Settings'],
  ],
  ['sales', {}, ['Dashboard', 'Inventory', 'Leads', 'Settings']],
  [
    'sales',
    { viewDashboard: false, workLeads: false },
    ['Inventory', 'Settings'],
  ],
])('the dock of %s with %j holds %j', async (role, permissions, expected) => {
  await openAs(fake.addMember(role, { permissions }));
  expect(dock()).toEqual(expected);
  expect(screen.getByRole('tab', { name: expected[0] })).toBeSelected();
});

test('a refusal says so, reloads the membership and takes every buyer away', async () => {
  const sales = fake.addMember('sales');
  await sales.post('/leads', { buyerName: 'Dana Whitlock' });
  await openAs(sales);
  const activity = await screen.findByText('Dana Whitlock');
  sales.membership.permissions.workLeads = false;
  fireEvent.press(activity);

  expect(
    (await screen.findAllByText("You don't have permission"))[0],
  ).toBeOnTheScreen();
  await waitFor(() =>
    expect(dock()).toEqual(['Dashboard', 'Inventory', 'Settings']),
  );
  expect(
    screen.queryByText(/Whitlock|Recent activity/, {
      includeHiddenElements: true,
    }),
  ).toBeNull();
});

test('a lead’s link to another dealership asks about unsaved edits first', async () => {
  const harbor = fake.addMember('owner');
  const summit = fake.addMember('sales', {
    user: harbor.user,
    dealership: fake.addDealership({ name: 'Summit Auto' }),
  });
  const link = await linkToLead(summit);
  const { device } = await renderApp({ ...fake, session: harbor.session });
  await press('button', /Harbor Motors/);
  await press('tab', 'Settings');
  await press('button', 'Change password');
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText('New password'), 'half typed'),
  );

  act(() => device.receiveLink(link));
  await press('button', 'Keep editing');
  expect(await screen.findByDisplayValue('half typed')).toBeOnTheScreen();

  act(() => device.receiveLink(link));
  await press('button', 'Discard');
  expect(
    await screen.findByRole('heading', { name: 'Dana Whitlock' }),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Summit Auto, switch dealership'),
  ).toBeOnTheScreen();
});

test('a link to a stranger’s lead is refused without asking for it', async () => {
  const link = await linkToLead(fake.addMember('owner'));
  const { device } = await openAs(fake.addMember('owner'));
  act(() => device.receiveLink(link));
  expect(
    await screen.findByText('You don’t have access to that lead'),
  ).toBeOnTheScreen();
  expect(
    fake.requests.filter(({ line }) => /^GET \/leads\/.{36}/.test(line)),
  ).toEqual([]);
});

test('a lead’s link opens at a dealership that was granted after the last fetch', async () => {
  const harbor = fake.addMember('owner');
  const { device } = await openAs(harbor);
  await screen.findByLabelText('New leads: 0');
  const link = await linkToLead(fake.addMember('sales', { user: harbor.user }));

  act(() => device.receiveLink(link));

  expect(
    await screen.findByRole('heading', { name: 'Dana Whitlock' }),
  ).toBeOnTheScreen();
});

test('choosing the active dealership in the switcher opens its dashboard', async () => {
  await openAs(fake.addMember('sales'));
  await press('tab', 'Settings');
  await press('button', 'Harbor Motors, switch dealership');
  await press('button', /Current/);
  expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeSelected();
});

test('losing viewDashboard deletes the persisted figures', async () => {
  const sales = fake.addMember('sales');
  const getPersistedQueries = () => AsyncStorage.getItem('queries');
  await openAs(sales);
  await waitFor(async () =>
    expect(await getPersistedQueries()).toContain('soldValueCents'),
  );

  sales.membership.permissions.viewDashboard = false;
  await setNetwork(false);
  await setNetwork(true);

  await waitFor(async () =>
    expect(await getPersistedQueries()).not.toContain('soldValueCents'),
  );
});

test('a dashboard that failed to load can be tried again', async () => {
  fake.fail(409, { matching: /dashboard/ });
  await openAs(fake.addMember('owner'));
  const retry = await screen.findByText('Try again');
  fake.recover();
  fireEvent.press(retry);
  expect(await screen.findByLabelText('Sold value: $0')).toBeOnTheScreen();
  expect(await screen.findByLabelText('0 sold in 7 days')).toBeOnTheScreen();
});

test('a salesperson’s Settings has no AI control, and changes nothing offline', async () => {
  const sales = fake.addMember('sales');
  await openAs(sales);
  await press('tab', 'Settings');
  expect(await screen.findByText(sales.user.email)).toBeOnTheScreen();
  expect(screen.queryByText('AI descriptions')).toBeNull();

  fake.fail('network');
  await setNetwork(false);
  await press('switch', /Lead alerts/);
  await screen.findByText('You’re offline. Nothing was saved.');

  fake.recover();
  await setNetwork(true);
  await waitFor(() => expect(screen.queryByText('No connection')).toBeNull());
  expect(screen.getByRole('switch')).toBeChecked();
  expect(sales.user.leadAlerts).toBe(true);
});

test('Settings opens the server’s privacy notice', async () => {
  const { device } = await openAs(fake.addMember('sales'));
  await press('tab', 'Settings');
  await press('link', 'Privacy');
  expect(device.openedLinks).toEqual(['https://api.lotlight.test/privacy']);
});

test('Settings shows the version that the entry point passes', async () => {
  await openAs(fake.addMember('sales'));
  await press('tab', 'Settings');
  expect(await screen.findByText('Lotlight 1.2.3')).toBeOnTheScreen();
});
