import { createMemoryStorage } from '../../../dev/testing/createMemoryStorage';
import { createTokenStore } from './tokenStore';

const mockItems = new Map();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
  setGenericPassword: async (_, password, { service, accessible }) =>
    mockItems.set(service, { password, accessible }),
  getGenericPassword: async ({ service }) => mockItems.get(service) ?? false,
  resetGenericPassword: async ({ service }) => mockItems.delete(service),
}));

let storage;

beforeEach(async () => {
  storage = createMemoryStorage();
  await createTokenStore(storage).setToken('token-1');
});

test('returns the token after a restart', async () => {
  expect(await createTokenStore(storage).getToken()).toBe('token-1');
});

test('keeps the token on this device', () => {
  expect([...mockItems.values()]).toEqual([{ password: 'token-1', accessible: 'thisDeviceOnly' }]);
});

test('returns no token after clearing it', async () => {
  await createTokenStore(storage).clearToken();

  expect(await createTokenStore(storage).getToken()).toBeNull();
});

test('deletes the token of an earlier installation', async () => {
  const token = await createTokenStore(createMemoryStorage()).getToken();

  expect(token).toBeNull();
  expect(mockItems.size).toBe(0);
});
