import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { apiClient } from '../../src/services/api/apiClient';
import type { ErrorCode } from '../../src/services/api/generated/api.schemas';

interface MockReply {
  status: number;
  data?: unknown;
}

interface RecordedCall {
  /** Such as `GET /me`. */
  route: string;
  config: InternalAxiosRequestConfig;
}

type Handlers = Record<
  string,
  (config: InternalAxiosRequestConfig) => MockReply | Promise<MockReply>
>;

export function createPageReply(items: unknown[]): MockReply {
  return { status: 200, data: { items, nextCursor: null } };
}

export function createErrorReply(status: number, code: ErrorCode): MockReply {
  return { status, data: { code, message: code } };
}

/** Replaces the network below the API client. A route without a handler answers 204. */
export function mockApi(handlers: Handlers = {}): RecordedCall[] {
  const calls: RecordedCall[] = [];
  apiClient.defaults.adapter = async config => {
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    calls.push({ route, config });
    const reply = (await handlers[route]?.(config)) ?? { status: 204 };
    const response = { data: undefined, ...reply, statusText: '', headers: {}, config };
    if (response.status >= 400) {
      throw new AxiosError('Request failed', undefined, config, undefined, response);
    }
    return response;
  };
  return calls;
}

export function dropConnection(): never {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}
