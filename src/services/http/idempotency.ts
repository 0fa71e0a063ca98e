import { hex } from '@scure/base';
import type { Device } from '../device';

export const newIdempotencyKey = (device: Pick<Device, 'randomBytes'>) =>
  hex.encode(device.randomBytes(16));

/**
 * Gives a submission the same key each time it is sent, until it has succeeded:
 * after a lost answer, trying again makes no twin.
 */
export function createSubmissionKeys(device: Pick<Device, 'randomBytes'>) {
  const unconfirmed = new Map<string, string>();
  return async <Result>(
    input: unknown,
    send: (key: string) => Promise<Result>,
  ) => {
    const submission = JSON.stringify(input);
    const key = unconfirmed.get(submission) ?? newIdempotencyKey(device);
    unconfirmed.set(submission, key);
    const result = await send(key);
    unconfirmed.delete(submission);
    return result;
  };
}
