import { DatabaseError } from 'pg';
import { z } from 'zod';
import { isOutage } from './db/unreachable';

/** Properties that name a kind of failure or a place, and never hold a value. */
const SAFE_PROPERTIES = [
  'code',
  'syscall',
  'routine',
  'table',
  'column',
  'constraint',
  'command',
  'responseCode',
];

// Refused logins, deadlocks, disk faults, and missing objects or privileges.
const SETUP_CODE = /^(28|3D|40|58|42P01|42501|42703|42883)/;

/** The tag also identifies an error from another realm or thread. */
const isError = (value: unknown): value is Error =>
  value instanceof Error ||
  Object.prototype.toString.call(value) === '[object Error]';

const quotesNoData = (error: Error) =>
  'syscall' in error ||
  isOutage(error) ||
  (error instanceof DatabaseError && SETUP_CODE.test(error.code ?? ''));

const issuesOf = ({ issues }: z.ZodError) =>
  issues.slice(0, 5).map(({ path, code }) => `${path.join('.')}: ${code}`);

/**
 * An error as it is logged. Drivers and parsers quote the data that they choked on,
 * so its message is kept only when it is about the network, the disk or the set-up.
 */
export function describeError(error: unknown): object {
  if (!isError(error)) {
    return { type: typeof error };
  }
  return {
    type:
      error.name === 'Error' || error.name === 'error'
        ? error.constructor.name
        : error.name,
    message: quotesNoData(error) ? error.message : undefined,
    ...Object.fromEntries(
      SAFE_PROPERTIES.map(name => [name, Reflect.get(error, name)]),
    ),
    issues: error instanceof z.ZodError ? issuesOf(error) : undefined,
    frames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm),
    cause: error.cause ? describeError(error.cause) : undefined,
  };
}
