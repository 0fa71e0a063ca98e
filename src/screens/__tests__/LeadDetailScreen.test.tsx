import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { press, type } from '../../../test/app/inventory';
import { openLead } from '../../../test/app/leads';

const CONTACT = {
  buyerPhone: '+1 (512) 555-0147 x9',
  buyerEmail: 'dana?cc=x@example.com',
};

test.each([
  ['Call', 'tel:+15125550147'],
  ['Text', 'sms:+15125550147'],
  [
    'Email',
    'mailto:dana%3Fcc%3Dx@example.com?subject=Your%20inquiry%20about%20the%202016%20Honda%20CR-V',
  ],
])('%s opens its app and is logged', async (button, link) => {
  const { device, logged } = await openLead(CONTACT);
  await press(button);
  await waitFor(async () =>
    expect(await logged()).toEqual([button.toLowerCase(), 'created']),
  );
  expect(device.openedLinks).toEqual([link]);
});

test('nothing is logged when the device has no dialer', async () => {
  const { logged } = await openLead(
    { buyerPhone: '5125550147' },
    { missingApps: ['tel'] },
  );
  expect(screen.getByRole('button', { name: 'Email' })).toBeDisabled();
  await press('Call');
  await screen.findByText('Not available on this device');
  expect(await logged()).toEqual(['created']);
});

test('a call whose request is cut off in the background is logged on return', async () => {
  const { fake, logged } = await openLead(CONTACT);
  const posts = () =>
    fake.requests.filter(({ line }) => /^POST .*activities/.test(line));
  fake.fail('network', { matching: /^POST .*activities/, times: 1 });

  await press('Call');
  await act(async () => focusManager.setFocused(false));
  await waitFor(() => expect(posts()).toHaveLength(1));
  await act(async () => focusManager.setFocused(true));

  await waitFor(async () =>
    expect(await logged()).toEqual(['call', 'created']),
  );
  expect(
    new Set(posts().map(({ headers }) => headers.get('idempotency-key'))).size,
  ).toBe(1);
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
  const { logged } = await openLead({}, { role });
  await press('Won', 'radio');
  await waitFor(async () => expect(await logged()).toContain('status'));

  await waitFor(() =>
    expect(screen.queryByText('Confirm sale') !== null).toBe(offered),
  );
  expect(screen.queryByText('Erase buyer’s details')).toBeNull();
});
