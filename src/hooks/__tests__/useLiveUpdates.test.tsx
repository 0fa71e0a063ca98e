import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../test/app/renderApp';
import { createFakeApi } from '../../../test/fakeApi';

test('follows changes in front, stops in the background and catches up on return', async () => {
  const fake = createFakeApi();
  const member = fake.addMember('sales');
  const streams = [];
  const adapter = config =>
    config.url === '/live'
      ? new Promise(() => streams.push(config))
      : fake.adapter(config);
  const receive = responseText =>
    act(async () =>
      streams
        .at(-1)
        .onDownloadProgress({ event: { target: { responseText } } }),
    );
  await renderApp({ adapter, session: member.session });
  await waitFor(() => expect(streams).toHaveLength(1));
  await receive(':\n\n');

  const { id } = await member.addLead();
  await receive(`:\n\ndata: ${JSON.stringify({ topic: 'leads', id })}\n\n`);
  await screen.findByRole('tab', { name: 'Leads, 1 new' });

  await act(async () => focusManager.setFocused(false));
  expect(streams.map(({ signal }) => signal.aborted)).toEqual([true]);
  await member.addLead();
  await act(async () => focusManager.setFocused(true));
  await receive(':\n\n');
  await screen.findByRole('tab', { name: 'Leads, 2 new' });
});
