import { AxiosError } from 'axios';
import type { ErrorCode, ErrorResponse } from './generated/api.schemas';

/** `rejected` is a 4xx in the server's error format; `server` is any other failed response. */
type ApiErrorKind = 'connection' | 'timeout' | 'server' | 'rejected';

export class ApiError extends Error {
  constructor(
    readonly kind: ApiErrorKind,
    readonly status?: number,
    readonly body?: ErrorResponse,
  ) {
    super(`API call failed: kind=${kind}, status=${status}, code=${body?.code}`);
  }
}

export function convertToApiError(error: AxiosError<ErrorResponse | undefined>): ApiError {
  if (error.response === undefined) {
    return new ApiError(error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'connection');
  }
  const { status, data } = error.response;
  const body = data?.code === undefined ? undefined : data;
  return new ApiError(status < 500 && body ? 'rejected' : 'server', status, body);
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.body?.code === code;
}
