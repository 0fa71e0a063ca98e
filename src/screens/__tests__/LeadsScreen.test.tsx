import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { press, type } from '../../../test/app/inventory';
import { openLeads } from '../../../test/app/leads';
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
  const { stall, logged } = await openLeads({ buyerPhone: '(512) 555-0147' });
  const release = stall();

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
    expect(await logged()).toEqual(['status', 'created']),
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
