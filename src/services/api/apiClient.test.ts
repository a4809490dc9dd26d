import { AxiosError } from 'axios';
import { createTestDevice } from '../../../dev/testing/createTestDevice';
import { createErrorReply, dropConnection, mockApi } from '../../../dev/testing/mockApi';
import { i18n } from '../../locales/i18n';
import { configureApiClient, sendRequest } from './apiClient';
import { getErrorMessage } from './getErrorMessage';

const request = { method: 'GET', url: '/me' };

function configureDevice(settings = {}) {
  const { device, services } = createTestDevice();
  device.updateSettings(settings);
  configureApiClient(services);
}

function exceedTimeout() {
  throw new AxiosError('timeout exceeded', AxiosError.ETIMEDOUT);
}

test('a call has a timeout of 15 seconds', async () => {
  configureDevice();
  const calls = mockApi();

  await sendRequest(request);

  expect(calls[0].config.timeout).toBe(15_000);
});

test('nothing is sent while the device is offline', async () => {
  configureDevice({ isConnected: false });
  const calls = mockApi();

  await expect(sendRequest(request)).rejects.toMatchObject({ kind: 'connection' });

  expect(calls).toEqual([]);
});

test.each([
  ['a lost connection', 'common.noConnection', dropConnection],
  ['a timeout', 'errors.timeout', exceedTimeout],
  ["a proxy's 503", 'errors.server', () => ({ status: 503, data: '<h1>Unavailable</h1>' })],
  ['a known error code', 'errors.codes.slot_taken', () => createErrorReply(409, 'slot_taken')],
  ['an unknown error code', 'errors.unexpected', () => createErrorReply(409, 'added_later')],
])('%s gives the message %s', async (_, expectedKey, sendReply) => {
  configureDevice();
  mockApi({ 'GET /me': sendReply });

  const message = await sendRequest(request).catch(getErrorMessage);

  expect(message).toBe(i18n.t(expectedKey));
});
