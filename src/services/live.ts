import { LIVE_HEARTBEAT_SECONDS, type LiveChange } from '@lotlight/domain/live';
import type { Api } from './http/api';

const SILENCE_MS = 2.5 * LIVE_HEARTBEAT_SECONDS * 1000;
const FIRST_RETRY_MS = 500;
const LAST_RETRY_MS = 8000;

interface LiveListener {
  /** Whatever changed before this moment was not heard. */
  onOpen(): void;
  onChange(change: LiveChange): void;
}

/**
 * Follows the server's event stream, reconnecting until the returned function is
 * called. React Native has no EventSource and its fetch cannot stream, but its
 * XMLHttpRequest reports an answer's text as it grows.
 */
export function followChanges(api: Api, listener: LiveListener) {
  let request: AbortController;
  let timer: ReturnType<typeof setTimeout>;
  let retryMs = FIRST_RETRY_MS;
  let stopped = false;

  function schedule(step: () => void, ms: number) {
    clearTimeout(timer);
    if (!stopped) {
      timer = setTimeout(step, ms);
    }
  }

  async function connect() {
    const attempt = (request = new AbortController());
    const expectSignOfLife = () => schedule(() => attempt.abort(), SILENCE_MS);
    let readUpTo = 0;

    function readNewLines(text = '') {
      const end = text.lastIndexOf('\n') + 1;
      // The stream opens with a comment; anything else is an error's body.
      if (attempt.signal.aborted || !text.startsWith(':') || end <= readUpTo) {
        return;
      }
      expectSignOfLife();
      if (readUpTo === 0) {
        retryMs = FIRST_RETRY_MS;
        listener.onOpen();
      }
      for (const line of text.slice(readUpTo, end).split('\n')) {
        if (line.startsWith('data:')) {
          listener.onChange(JSON.parse(line.slice('data:'.length)));
        }
      }
      readUpTo = end;
    }

    expectSignOfLife();
    await api
      .get<string>('/live', {
        signal: attempt.signal,
        timeout: 0,
        responseType: 'text',
        headers: { Accept: 'text/event-stream' },
        onDownloadProgress: ({ event }) =>
          readNewLines(event?.target?.responseText),
      })
      // The client has already dealt with an expired session or lost access.
      .then(readNewLines, () => {});

    attempt.abort();
    // Spread out, so that a restarted server does not get every app at once.
    schedule(connect, retryMs * (1 + Math.random()));
    retryMs = Math.min(2 * retryMs, LAST_RETRY_MS);
  }

  void connect();
  return () => {
    stopped = true;
    clearTimeout(timer);
    request.abort();
  };
}
