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

let network: Network | undefined;

export function configureApiClient(services: DeviceServices): void {
  apiClient.defaults.baseURL = services.buildSettings.serverUrl;
  network = services.network;
}

/** Sends every call of the generated client, and rejects with an `ApiError`. */
export async function sendRequest<Body>(
  config: AxiosRequestConfig,
  options?: AxiosRequestConfig,
): Promise<Body> {
  if (!network?.isConnected()) {
    throw new ApiError('connection');
  }
  try {
    const response = await apiClient.request<Body>({ ...config, ...options });
    return response.data;
  } catch (error) {
    throw isAxiosError(error) && !isCancel(error) ? convertToApiError(error) : error;
  }
}

/** The name under which the generated hooks look up their error type. */
// eslint-disable-next-line @typescript-eslint/no-unused-vars
export type ErrorType<Body> = ApiError;
