import pino, { type DestinationStream, type Logger } from 'pino';
import { describeError } from './describeError';

// A write for each request would be a tenth of its cost. pino flushes on exit.
const bufferedOutput = () =>
  pino.destination({ sync: false, minLength: 8_192, periodicFlush: 100 });

export const createLog = (
  level: string,
  destination: DestinationStream = bufferedOutput(),
): Logger => pino({ level, serializers: { err: describeError } }, destination);
