import { createMemoryStorage } from '../../../../dev/testing/createMemoryStorage';
import { createTestDevice } from '../../../../dev/testing/createTestDevice';
import { getSortedRecords, seedDiary, startStore } from '../../../../dev/testing/diaryStore';
import { buildNote, buildReading } from '../../../../dev/testing/recordFactories';
import backupFixture from '../../domain/backup/fixtures/backup-v1.json';
import { createStoreLoader } from '../store';
import { deleteEverything, restoreBackup } from './backupThunks';
import storageFixture from './fixtures/storage-v1.json';
import { saveRecord } from './recordThunks';
import {
  selectDiaryStatus,
  selectHistoryStatus,
  selectProfiles,
  selectProviders,
} from './selectors';
import { loadDiary, waitForHistory } from './storageThunks';

const profileId = 'profile-1';

function setUpStoredDiary(overrides = {}) {
  const entries = Object.entries({ ...storageFixture.diaryStorage, ...overrides });
  const values = new Map(entries.filter(([, value]) => value !== null));
  const { services } = createTestDevice({
    diaryStorage: createMemoryStorage(values),
    appStorage: createMemoryStorage(new Map(Object.entries(storageFixture.appStorage))),
  });
  return { services, values };
}

/** Suspends reads of readings until the returned function is called. */
function suspendHistoryReads({ diaryStorage }) {
  let resumeReads;
  const resumed = new Promise(resolve => (resumeReads = resolve));
  const { getItem } = diaryStorage;
  diaryStorage.getItem = key =>
    key.startsWith('readings') ? resumed.then(() => getItem(key)) : getItem(key);
  return resumeReads;
}

test('a fresh install has one unnamed profile', async () => {
  const store = await startStore(createTestDevice().services);

  expect(selectProfiles(store.getState())).toMatchObject([{ name: '' }]);
});

test('opens version 1 storage', async () => {
  const store = await startStore(setUpStoredDiary().services);

  expect(getSortedRecords(store)).toMatchObject(backupFixture.records);
  expect(store.getState().settings).toMatchObject(backupFixture.settings);
});

test('20,000 readings survive a restart on storage that fails reads above 2 MB', async () => {
  const { services } = createTestDevice();
  const { getItem } = services.diaryStorage;
  services.diaryStorage.getItem = async key => {
    const value = await getItem(key);
    return Buffer.byteLength(value ?? '') > 2_000_000
      ? Promise.reject(new Error('Row too big'))
      : value;
  };
  const readings = Array.from({ length: 20_000 }, () => buildReading());
  await seedDiary(await startStore(services), { readings });

  const restartedStore = await startStore(services);

  expect(getSortedRecords(restartedStore).readings).toHaveLength(20_000);
});

describe.each([
  ['corrupt', 'invalid JSON', { 'notes:0': '[{"id":' }],
  ['corrupt', 'an invalid record', { 'notes:0': '[{"id":"note-1"}]' }],
  ['corrupt', 'a missing chunk', { 'notes:0': null }],
  ['corrupt', 'a missing manifest', { manifest: null }],
  ['corrupt', 'no profile', { 'profiles:0': '[]' }],
  ['newer', 'a later format version', { manifest: '{"formatVersion":2}' }],
])('storage that is %s because of %s', (status, _description, overrides) => {
  test('is reported', async () => {
    const store = await startStore(setUpStoredDiary(overrides).services);

    expect(selectDiaryStatus(store.getState())).toBe(status);
  });

  test('is not overwritten by loading or saving', async () => {
    const { services, values } = setUpStoredDiary(overrides);
    const expected = new Map(values);
    const store = await startStore(services);

    await expect(store.dispatch(saveRecord('notes', buildNote({ profileId })))).rejects.toThrow();

    expect(values).toEqual(expected);
  });

  test('can be replaced by a backup', async () => {
    const { services } = setUpStoredDiary(overrides);
    const store = await startStore(services);

    await store.dispatch(restoreBackup(backupFixture));

    expect(getSortedRecords(await startStore(services))).toMatchObject(backupFixture.records);
  });

  test('can be reset', async () => {
    const store = await startStore(setUpStoredDiary(overrides).services);

    await store.dispatch(deleteEverything());

    expect(selectProfiles(store.getState())).toMatchObject([{ name: '' }]);
  });
});

test('a retry loads the diary after a failed read', async () => {
  const { services } = setUpStoredDiary();
  jest.spyOn(services.diaryStorage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
  const store = await startStore(services);
  expect(selectDiaryStatus(store.getState())).toBe('failed');

  await store.dispatch(loadDiary());
  await store.dispatch(waitForHistory());

  expect(getSortedRecords(store)).toMatchObject(backupFixture.records);
});

test('corrupt readings leave the rest of the diary usable', async () => {
  const store = await startStore(setUpStoredDiary({ 'readings:0': '[' }).services);

  await store.dispatch(saveRecord('notes', buildNote({ profileId })));

  expect(selectHistoryStatus(store.getState())).toBe('corrupt');
  expect(getSortedRecords(store).notes).toHaveLength(2);
});

test('corrupt readings are not overwritten by a new reading', async () => {
  const { services, values } = setUpStoredDiary({ 'readings:0': '[' });
  const store = await startStore(services);

  await expect(
    store.dispatch(saveRecord('readings', buildReading({ profileId }))),
  ).rejects.toThrow();

  expect(values.get('readings:0')).toBe('[');
});

test('providers are available before the history is loaded', async () => {
  const { services } = setUpStoredDiary();
  suspendHistoryReads(services);

  const store = await createStoreLoader(services)();

  expect(selectProviders(store.getState())).toHaveLength(2);
  expect(selectHistoryStatus(store.getState())).toBe('loading');
});

test('saves that are made while the history loads lose nothing', async () => {
  const { services } = setUpStoredDiary();
  const resumeReads = suspendHistoryReads(services);
  const store = await createStoreLoader(services)();

  const readingSave = store.dispatch(saveRecord('readings', buildReading({ profileId })));
  await store.dispatch(saveRecord('notes', buildNote({ profileId })));
  resumeReads();
  await readingSave;

  const { notes, readings } = getSortedRecords(await startStore(services));
  expect([notes.length, readings.length]).toEqual([2, 6]);
});
