import pino, { type DestinationStream, type Logger } from 'pino';

/**
 * Drivers and parsers quote the data that they choked on, so an error is logged
 * by its kind and place, without its message or its other properties.
 */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  const { code, constraint, responseCode } = error as Error &
    Record<string, unknown>;
  return {
    type: error.constructor.name,
    code,
    constraint,
    responseCode,
    frames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm),
    cause: error.cause ? describeError(error.cause) : undefined,
  };
}

// A write for each request would be a tenth of its cost. pino flushes on exit.
const bufferedOutput = () =>
  pino.destination({ sync: false, minLength: 8_192, periodicFlush: 100 });

export const createLog = (
  level: string,
  destination: DestinationStream = bufferedOutput(),
): Logger => pino({ level, serializers: { err: describeError } }, destination);
