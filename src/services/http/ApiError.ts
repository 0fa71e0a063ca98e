import {
  errorBodySchema,
  type ErrorBody,
  type ErrorCode,
} from '@lotlight/domain/errors';
import { isAxiosError, isCancel } from 'axios';
import { commonText } from '../../constants/text/common';

/**
 * The server's codes, and two of the app's own: `unreachable` got no answer,
 * and `cancelled` is no longer wanted, so nobody should be told of it.
 */
export type ApiErrorCode = ErrorCode | 'unreachable' | 'cancelled';

/** A failed request. Its message is fit to show. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** 0 when the server gave no answer. */
  readonly status: number;
  readonly body: ErrorBody | undefined;
  readonly fields: ErrorBody['fields'];

  constructor(
    code: ApiErrorCode,
    message: string,
    status = 0,
    body?: ErrorBody,
  ) {
    super(message);
    this.code = code;
    this.status = status;
    this.body = body;
    this.fields = body?.fields;
  }
}

export const cancellation = () =>
  new ApiError('cancelled', commonText.unexpected);

export function toApiError(error: unknown): unknown {
  if (!isAxiosError(error)) {
    return error;
  }
  const { status = 0, data } = error.response ?? {};
  if (isCancel(error)) {
    return cancellation();
  }
  const body = errorBodySchema.safeParse(data).data;
  if (body) {
    return new ApiError(body.code, body.message, status, body);
  }
  // Not our server's words, so a 5xx is a proxy saying that it is gone.
  return status === 0 || status >= 500
    ? new ApiError('unreachable', commonText.noConnection)
    : new ApiError('internal', commonText.unexpected, status);
}

export const hasCode = (error: unknown, code: ApiErrorCode) =>
  error instanceof ApiError && error.code === code;

export const hasStatus = (error: unknown, status: number) =>
  error instanceof ApiError && error.status === status;

export const isUnreachable = (error: unknown) => hasCode(error, 'unreachable');

export const describeError = (error: unknown) =>
  error instanceof ApiError ? error.message : commonText.unexpected;
