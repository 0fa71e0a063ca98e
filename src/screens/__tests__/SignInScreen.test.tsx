import { createHash } from 'node:crypto';
import { URL } from 'node:url';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../test/app/renderApp';
import { createTestDevice } from '../../../test/device/testDevice';
import { createFakeApi } from '../../../test/fakeApi';

let fake;
beforeEach(() => {
  fake = createFakeApi();
});

const sent = line => fake.requests.filter(request => request.line === line);

function signIn({ email, password }) {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByText('Sign in'));
}

test('one membership leads straight to its dashboard, with one request for two taps', async () => {
  const { user } = fake.addMember('sales');
  await renderApp(fake);
  signIn(user);
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  expect(await screen.findByLabelText('New leads: 0')).toBeOnTheScreen();
  expect(sent('POST /auth/login')).toHaveLength(1);
});

test('mistakes show beside their fields, and nothing is sent', async () => {
  await renderApp(fake);
  signIn({ email: 'robin', password: '' });
  expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen();
  expect(screen.getByText('Enter your password')).toBeOnTheScreen();
  expect(fake.requests).toEqual([]);
});

test('an unreachable server says so on the error line and the banner, and keeps what was typed', async () => {
  const user = fake.addUser();
  fake.fail('network');
  await renderApp(fake);
  signIn(user);
  await waitFor(() =>
    expect(screen.getAllByText('No connection')).toHaveLength(2),
  );
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(user.password);
});

test('Google’s code is exchanged with the verifier behind the browser’s challenge', async () => {
  const { device } = await renderApp(fake);
  fireEvent.press(screen.getByText('Continue with Google'));
  await waitFor(() => expect(device.openedLinks).toHaveLength(1));
  act(() => device.receiveLink('com.lotlight.app://sign-in?code=abc'));
  await waitFor(() =>
    expect(sent('POST /auth/google/exchange')).toHaveLength(1),
  );

  const { code, verifier } = sent('POST /auth/google/exchange')[0].body;
  expect(code).toBe('abc');
  expect(
    Object.fromEntries(new URL(device.openedLinks[0]).searchParams),
  ).toEqual({
    challenge: createHash('sha256').update(verifier).digest('base64url'),
    returnTo: 'com.lotlight.app://sign-in',
  });
});

test('a sign-in link that this device did not ask for is ignored', async () => {
  const device = createTestDevice({
    initialLink: 'com.lotlight.app://sign-in?code=abc',
  });
  await renderApp({ ...fake, device });
  await screen.findByRole('button', {
    name: 'Continue with Google',
    busy: false,
  });
  expect(fake.requests).toEqual([]);
});
