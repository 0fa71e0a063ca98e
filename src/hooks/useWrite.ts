import {
  onlineManager,
  useMutation,
  type UseMutationOptions,
} from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { commonText } from '../constants/text/common';
import { useDevice } from '../services/device';
import {
  ApiError,
  describeError,
  isUnreachable,
} from '../services/http/ApiError';
import { createSubmissionKeys } from '../services/http/idempotency';
import { toast } from '../utils/toast';

export interface WriteOptions<Result, Input, Context> extends Omit<
  UseMutationOptions<Result, Error, Input, Context>,
  'mutationFn'
> {
  send: (input: Input, idempotencyKey: string) => Promise<Result>;
  /** True for a failure that the caller shows itself. The rest become toasts. */
  quiet?: (error: ApiError) => boolean;
}

const BLOCKED = new ApiError('unreachable', commonText.notSavedOffline);

/** Says why a write failed. One that got no answer may have arrived all the same. */
const describeWriteError = (error: unknown) =>
  isUnreachable(error) && error !== BLOCKED
    ? commonText.notConfirmed
    : describeError(error);

/** Every edit goes through here: refused offline, never queued, never silent. */
export function useWrite<Result, Input = void, Context = unknown>({
  send,
  quiet,
  onMutate,
  onError,
  ...options
}: WriteOptions<Result, Input, Context>) {
  const device = useDevice();
  const [withKey] = useState(() => createSubmissionKeys(device));

  const mutation = useMutation<Result, Error, Input, Context>({
    ...options,
    mutationFn: input => withKey(input, key => send(input, key)),
    onMutate: (...args) => {
      if (!onlineManager.isOnline()) {
        throw BLOCKED;
      }
      return onMutate?.(...args) as Context | Promise<Context>;
    },
    onError: (error, ...rest) => {
      // The client itself reports a missing permission.
      const handled =
        error instanceof ApiError &&
        (error.code === 'cancelled' ||
          error.code === 'forbidden' ||
          quiet?.(error));
      if (!handled) {
        toast.error(describeWriteError(error));
      }
      return onError?.(error, ...rest);
    },
  });

  const { mutateAsync } = mutation;
  const submit = useCallback(
    (input: Input) => mutateAsync(input).catch(() => undefined),
    [mutateAsync],
  );
  return { ...mutation, submit };
}
