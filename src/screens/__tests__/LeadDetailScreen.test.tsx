import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { press, type } from '../../../test/app/inventory';
import { openLead } from '../../../test/app/leads';
import { setNetwork } from '../../../test/app/renderApp';

const CONTACT = {
  buyerPhone: '+1 (512) 555-0147 x9',
  buyerEmail: 'dana?cc=x@example.com',
};

const GET_LEAD = /^GET \/leads\/[\w-]{36}$/;

jest.useFakeTimers();

test.each([
  ['Call', 'tel:+15125550147'],
  ['Text', 'sms:+15125550147'],
  [
    'Email',
    'mailto:dana%3Fcc%3Dx@example.com?subject=Your%20inquiry%20about%20the%202016%20Honda%20CR-V',
  ],
])('%s opens its app and is logged', async (button, link) => {
  const { device, getActivityTypes } = await openLead(CONTACT);
  await press(button);
  await waitFor(async () =>
    expect(await getActivityTypes()).toEqual([button.toLowerCase(), 'created']),
  );
  expect(device.openedLinks).toEqual([link]);
});

test('nothing is logged when the device has no dialer', async () => {
  const { getActivityTypes } = await openLead(
    { buyerPhone: '5125550147' },
    { missingApps: ['tel'] },
  );
  expect(screen.getByRole('button', { name: 'Email' })).toBeDisabled();
  await press('Call');
  await screen.findByText('Not available on this device');
  expect(await getActivityTypes()).toEqual(['created']);
});

test('a call whose request is cut off in the background is logged on return', async () => {
  const { fake, getActivityTypes } = await openLead(CONTACT);
  const posts = () =>
    fake.requests.filter(({ line }) => /^POST .*activities/.test(line));
  fake.fail('network', { matching: /^POST .*activities/, times: 1 });

  await press('Call');
  await act(async () => focusManager.setFocused(false));
  await waitFor(() => expect(posts()).toHaveLength(1));
  await act(async () => focusManager.setFocused(true));

  await waitFor(async () =>
    expect(await getActivityTypes()).toEqual(['call', 'created']),
  );
  expect(
    new Set(posts().map(({ headers }) => headers.get('idempotency-key'))).size,
  ).toBe(1);
});

test('cancelling the system’s call prompt logs nothing', async () => {
  const { device, getActivityTypes } = await openLead(CONTACT);
  device.script.cancelsLinks = true;
  await press('Call');
  await act(async () => {});

  expect(screen.queryByText('Not available on this device')).toBeNull();
  expect(await getActivityTypes()).toEqual(['created']);
});

test('a redial is logged while the first call is still unconfirmed', async () => {
  const { delayResponses, getActivityTypes } = await openLead(CONTACT);
  delayResponses({ matching: /^POST/ });

  await press('Call');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await press('Call');
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(await getActivityTypes()).toEqual(['call', 'call', 'created']);
});

test('a call that was not logged is still reported after a long call', async () => {
  const { fake } = await openLead(CONTACT);
  fake.fail('network');
  await setNetwork(false);

  await press('Call');
  await act(async () => focusManager.setFocused(false));
  await act(() => jest.advanceTimersByTimeAsync(20_000));
  await act(async () => focusManager.setFocused(true));

  expect(
    screen.getByText('No connection, so the call wasn’t logged.'),
  ).toBeOnTheScreen();
});

test('two queued changes that both fail leave the saved status on screen', async () => {
  const { fake, delayResponses } = await openLead();
  fake.fail('network');
  const release = delayResponses();
  fireEvent.press(screen.getByRole('radio', { name: 'Contacted' }));
  await screen.findByRole('radio', { name: 'Contacted', checked: true });
  fireEvent.press(screen.getByRole('radio', { name: 'Qualified' }));
  await screen.findByRole('radio', { name: 'Qualified', checked: true });

  release();
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(screen.getByRole('radio', { name: 'New' })).toBeChecked();
});

test('a late response does not overwrite a newer status', async () => {
  const { delayResponses } = await openLead();
  const release = delayResponses({ matching: GET_LEAD, times: 1 });

  await press('Contacted', 'radio');
  await act(() => jest.advanceTimersByTimeAsync(100));
  await press('Qualified', 'radio');
  await act(() => jest.advanceTimersByTimeAsync(100));
  release();
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(screen.getByRole('radio', { name: 'Qualified' })).toBeChecked();
});

test('a refused status is taken back, and a refused note stays in its field', async () => {
  const { fake } = await openLead();
  fake.fail(409, { matching: /\/leads/ });

  await press('Lost', 'radio');
  await screen.findByText('Someone else changed this first');
  await screen.findByRole('radio', { name: 'New', checked: true });
  expect(screen.queryByText('Moved from New to Lost')).toBeNull();

  await type('Note', 'Wants a van');
  await press('Add note');
  await screen.findByRole('button', { name: 'Add note', disabled: false });
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Wants a van');
});

test.each([
  ['manager', true],
  ['sales', false],
])("winning as %s offers the car's sale: %s", async (role, offered) => {
  const { getActivityTypes } = await openLead({}, { role });
  await press('Won', 'radio');
  await waitFor(async () =>
    expect(await getActivityTypes()).toContain('status'),
  );

  await waitFor(() =>
    expect(screen.queryByText('Confirm sale') !== null).toBe(offered),
  );
  expect(screen.queryByText('Erase buyer’s details')).toBeNull();
});
