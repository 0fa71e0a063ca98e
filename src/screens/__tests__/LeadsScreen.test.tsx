import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { press, type } from '../../../test/app/inventory';
import { openLead, openLeads } from '../../../test/app/leads';
import { renderApp } from '../../../test/app/renderApp';
import { createFakeApi } from '../../../test/fakeApi';

test('a row shows the buyer, car, message, time, status and wait', async () => {
  await openLeads({ message: 'Is it\nstill there?' });
  expect(screen.getByTestId('lead-row')).toHaveTextContent(
    'Dana WhitlockJust now2016 Honda CR-VIs it still there?NewWaiting <1m',
  );
  expect(screen.getByRole('tab', { name: 'Leads, 1 new' })).toBeOnTheScreen();
});

test('search, the detail and a new status all show before the server answers', async () => {
  const { delayResponses, getActivityTypes } = await openLeads({
    buyerPhone: '(512) 555-0147',
  });
  const release = delayResponses();

  await type('Search leads', 'omar');
  expect(screen.queryByTestId('lead-row')).toBeNull();
  await type('Search leads', '555.0147');
  fireEvent.press(screen.getByTestId('lead-row'));
  expect(await screen.findByText('(512) 555-0147')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('radio', { name: 'Contacted' }));
  await screen.findByRole('radio', { name: 'Contacted', checked: true });
  await press('Back');
  expect(
    await screen.findByRole('tab', { name: /Contacted/ }),
  ).toHaveTextContent('Contacted1');
  expect(screen.getByRole('tab', { name: /^New/ })).toHaveTextContent('New0');

  await act(async () => release());
  await waitFor(async () =>
    expect(await getActivityTypes()).toEqual(['status', 'created']),
  );
});

test('someone who may not work leads has no tab and asks for none', async () => {
  const fake = createFakeApi();
  const { session } = fake.addMember('sales', {
    permissions: { workLeads: false },
  });
  await renderApp({ adapter: fake.adapter, session });
  await press('Inventory', 'tab');
  await screen.findByText('No vehicles yet');

  expect(screen.queryByRole('tab', { name: /Leads/ })).toBeNull();
  expect(fake.requests.filter(({ line }) => line.includes('/leads'))).toEqual(
    [],
  );
});

test('the New tab is fetched before Leads is opened', async () => {
  const fake = createFakeApi();
  await renderApp({
    adapter: fake.adapter,
    session: fake.addMember('sales').session,
  });
  await waitFor(() =>
    expect(fake.requests).toContainEqual(
      expect.objectContaining({ line: 'GET /leads', query: { status: 'new' } }),
    ),
  );
});

describe('an unsaved note on a tablet', () => {
  const phoneWindow = Dimensions.get('window');
  const setWindowWidth = width =>
    act(async () => Dimensions.set({ window: { ...phoneWindow, width } }));

  beforeEach(async () => {
    await setWindowWidth(1133);
    await openLead();
    await type('Note', 'Wants a van');
  });

  afterEach(() => setWindowWidth(phoneWindow.width));

  test('survives a rotation to a single pane and back', async () => {
    await setWindowWidth(744);
    expect(screen.queryByLabelText('Note')).toBeNull();
    await setWindowWidth(1133);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Wants a van');
  });

  test('must be discarded before signing out', async () => {
    await press('Settings', 'tab');
    fireEvent.press(await screen.findByText('Sign out'));
    await press('Discard');
    expect(await screen.findByText('Continue with Google')).toBeOnTheScreen();
  });
});
