import { TurboModuleRegistry } from 'react-native';

// The library's JavaScript runs; only its native module is replaced.
const keychain = {
  setGenericPasswordForOptions: jest.fn(),
  getGenericPasswordForOptions: jest.fn(),
  resetGenericPasswordForOptions: jest.fn(),
};
jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue(keychain);
const { authentication } = require('./authentication');

const prompt = { title: 'Unlock', cancelLabel: 'Cancel' };
const createError = code => Object.assign(new Error(code), { code });

beforeEach(() => {
  Object.values(keychain).forEach(method => method.mockReset());
  keychain.getGenericPasswordForOptions.mockResolvedValue({ password: 'lock' });
});

test('succeeds if the protected item is readable', async () => {
  expect(await authentication.authenticate(prompt)).toBe(true);
});

test('writes an item that requires authentication', async () => {
  await authentication.authenticate(prompt);

  expect(keychain.setGenericPasswordForOptions.mock.lastCall[0]).toMatchObject({
    accessControl: 'UserPresence',
    storage: 'KeystoreAESGCM',
  });
});

test('fails if the protected item is missing', async () => {
  keychain.getGenericPasswordForOptions.mockResolvedValue(false);

  expect(await authentication.authenticate(prompt)).toBe(false);
});

test.each(['setGenericPasswordForOptions', 'getGenericPasswordForOptions'])(
  'fails if the user cancels the prompt of %s',
  async methodName => {
    keychain[methodName].mockRejectedValue(createError('E_AUTH_CANCELED'));

    expect(await authentication.authenticate(prompt)).toBe(false);
  },
);

test('rejects on a keychain error', async () => {
  keychain.getGenericPasswordForOptions.mockRejectedValue(createError('E_INTERNAL_ERROR'));

  await expect(authentication.authenticate(prompt)).rejects.toThrow('E_INTERNAL_ERROR');
});

test('never reuses an item, which a changed screen lock would have invalidated', async () => {
  await authentication.authenticate(prompt);
  await authentication.authenticate(prompt);

  const [[first], [second]] = keychain.setGenericPasswordForOptions.mock.calls;
  expect(first.service).not.toBe(second.service);
});
