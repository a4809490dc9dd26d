import axios, { isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import type { DeviceServices } from '../device/DeviceServices';
import type { Network } from '../device/Network';
import { ApiError, convertToApiError } from './ApiError';

const TIMEOUT_MS = 15_000;

export const apiClient = axios.create({
  timeout: TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
  // FastAPI reads a list as repeated parameters without brackets.
  paramsSerializer: { indexes: null },
});

interface ApiSession {
  token: string;
  /** Called when the server answers 401 to `token`. */
  onRejected: () => void;
}

let network: Network | undefined;
let session: ApiSession | null = null;

export function configureApiClient(services: DeviceServices): void {
  apiClient.defaults.baseURL = services.buildSettings.serverUrl;
  network = services.network;
}

export function setApiSession(newSession: ApiSession | null): void {
  session = newSession;
}

export function getApiToken(): string | null {
  return session?.token ?? null;
}

/** Empty when nobody is signed in. */
export function getAuthorizationHeaders(): Record<string, string> {
  return session ? { Authorization: `Bearer ${session.token}` } : {};
}

/** Sends every call of the generated client, and rejects with an `ApiError`. */
export async function sendRequest<Body>(
  config: AxiosRequestConfig,
  options?: AxiosRequestConfig,
): Promise<Body> {
  if (!network?.isConnected()) {
    throw new ApiError('connection');
  }
  const callSession = session;
  const headers = { ...getAuthorizationHeaders(), ...config.headers, ...options?.headers };
  try {
    const response = await apiClient.request<Body>({ ...config, ...options, headers });
    return response.data;
  } catch (error) {
    // A late reply to an earlier session must not end the current one.
    if (isAxiosError(error) && error.response?.status === 401 && callSession === session) {
      callSession?.onRejected();
    }
    throw isAxiosError(error) && !isCancel(error) ? convertToApiError(error) : error;
  }
}

/** The name under which the generated hooks look up their error type. */
// eslint-disable-next-line @typescript-eslint/no-unused-vars
export type ErrorType<Body> = ApiError;
