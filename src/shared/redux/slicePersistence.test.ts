import { configureStore } from '@reduxjs/toolkit';
import { createMemoryStorage } from '../../../dev/testing/createMemoryStorage';
import { settingsSchema } from '../domain/settings';
import { switchProfile } from './diary/profileSelectionSlice';
import { rootReducer } from './rootReducer';
import { updateSettings } from './settingsSlice';
import { createSlicePersistence } from './slicePersistence';

const KEY = 'persist:settings';

async function startPersistedStore(storage, options = {}) {
  const persistence = createSlicePersistence(storage, {
    settings: { schema: settingsSchema, ...options },
  });
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: await persistence.readState(),
  });
  persistence.watchStore(store);
  return { store, flush: persistence.flush };
}

async function readTheme(storage, options) {
  const { store } = await startPersistedStore(storage, options);
  return store.getState().settings.theme;
}

async function storeDarkTheme(storage) {
  const { store, flush } = await startPersistedStore(storage);
  store.dispatch(updateSettings({ theme: 'dark' }));
  await flush();
}

afterEach(() => jest.restoreAllMocks());

test('a changed slice survives a restart', async () => {
  const storage = createMemoryStorage();

  await storeDarkTheme(storage);

  expect(await readTheme(storage)).toBe('dark');
});

test('a failed read does not overwrite the stored slice', async () => {
  const storage = createMemoryStorage();
  await storeDarkTheme(storage);
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));

  const { store, flush } = await startPersistedStore(storage);
  store.dispatch(switchProfile('leo'));
  await flush();

  expect(await readTheme(storage)).toBe('dark');
});

describe.each(['{"state', '{}', JSON.stringify({ state: '{"theme":7}' })])(
  'the stored value %s',
  value => {
    const storage = createMemoryStorage(new Map([[KEY, value]]));

    test('gives the initial state', async () => {
      expect(await readTheme(storage)).toBe('system');
    });

    test('gives `unreadableState` if there is one', async () => {
      expect(await readTheme(storage, { unreadableState: { theme: 'light' } })).toBe('light');
    });
  },
);

test('a missing value gives the initial state, not `unreadableState`', async () => {
  const options = { unreadableState: { theme: 'light' } };

  expect(await readTheme(createMemoryStorage(), options)).toBe('system');
});

test('flush rejects if a change cannot be written', async () => {
  const rejectWrite = () => Promise.reject(new Error('Disk full'));
  const storage = { ...createMemoryStorage(), setItem: rejectWrite, setMany: rejectWrite };
  jest.spyOn(console, 'error').mockImplementation(() => {});

  await expect(storeDarkTheme(storage)).rejects.toThrow('Disk full');
});
