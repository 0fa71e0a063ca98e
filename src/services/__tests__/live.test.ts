import { followChanges } from '../live';

function follow() {
  const streams = [];
  const heard = [];
  const api = {
    get: (_, { signal, onDownloadProgress }) =>
      new Promise((resolve, reject) => {
        const target = { responseText: '' };
        signal.addEventListener('abort', reject);
        streams.push({
          signal,
          fail: reject,
          end: last => resolve(target.responseText + last),
          send(text) {
            target.responseText += text;
            onDownloadProgress({ event: { target } });
          },
        });
      }),
  };
  const stop = followChanges(api, {
    onOpen: () => heard.push('open'),
    onChange: change => heard.push(change),
  });
  return { streams, heard, stop };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('hears each change once, however the text is cut up', async () => {
  const { streams, heard, stop } = follow();
  [...': listening\n\ndata: {"topic":"leads","id":"1"}\n\n:\n\n'].forEach(
    streams[0].send,
  );
  streams[0].end('data: {"topic":"access"}\n\n');
  await jest.advanceTimersByTimeAsync(1000);
  streams[1].send(': listening\n\n');

  expect(heard).toEqual([
    'open',
    { topic: 'leads', id: '1' },
    { topic: 'access' },
    'open',
  ]);
  stop();
});

test('replaces a stream that has gone silent, but not one with a heartbeat', async () => {
  const { streams, stop } = follow();
  for (let beat = 0; beat < 5; beat++) {
    streams[0].send(':\n\n');
    await jest.advanceTimersByTimeAsync(20_000);
  }
  expect(streams).toHaveLength(1);

  await jest.advanceTimersByTimeAsync(40_000);
  expect(streams.map(({ signal }) => signal.aborted)).toEqual([true, false]);
  stop();
});

test('takes no refusal for an open stream, and stays stopped', async () => {
  const { streams, heard, stop } = follow();
  streams[0].send('<h1>Bad gateway</h1>\n');
  streams[0].fail();
  await jest.advanceTimersByTimeAsync(1000);
  stop();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(heard).toEqual([]);
  expect(streams.map(({ signal }) => signal.aborted)).toEqual([true, true]);
});
