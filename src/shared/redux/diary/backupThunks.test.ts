import { createMemoryStorage } from '../../../../dev/testing/createMemoryStorage';
import { getSortedRecords, startStore, setUpDiary } from '../../../../dev/testing/diaryStore';
import { buildNote } from '../../../../dev/testing/recordFactories';
import fixture from '../../domain/backup/fixtures/backup-v1.json';
import { settingsSchema } from '../../domain/settings';
import { updateSettings } from '../settingsSlice';
import { selectIsBackupDue, selectIsDiaryEmpty, selectLastBackupAt } from './backupSelectors';
import { deleteEverything, exportBackup, pickBackup, restoreBackup } from './backupThunks';
import { saveRecord } from './recordThunks';

const note = buildNote({ profileId: 'profile-1' });
const nextYear = new Date('2028-01-11');

async function setUpFixtureDiary() {
  const values = new Map();
  const diary = await setUpDiary(fixture.records, { diaryStorage: createMemoryStorage(values) });
  diary.store.dispatch(updateSettings(fixture.settings));
  return { ...diary, values };
}

async function stubPickedFile({ files }, text, sizeBytes = text.length) {
  const file = await files.writeText('picked.json', 'application/json', text);
  files.pickFile = async () => ({ ...file, sizeBytes });
}

test('export, delete and restore give identical records and settings', async () => {
  const { services, store, fileContents } = await setUpFixtureDiary();
  const expected = [getSortedRecords(store), store.getState().settings];
  await store.dispatch(exportBackup('share'));
  const [text] = fileContents.values();
  await store.dispatch(deleteEverything());
  store.dispatch(updateSettings(settingsSchema.parse({})));
  await stubPickedFile(services, text);

  const { backup } = await store.dispatch(pickBackup());
  await store.dispatch(restoreBackup(backup));

  const restartedStore = await startStore(services);
  expect([getSortedRecords(restartedStore), restartedStore.getState().settings]).toEqual(expected);
});

test('a picked backup is previewed with its counts', async () => {
  const { services, store } = await setUpFixtureDiary();
  await stubPickedFile(services, JSON.stringify(fixture));

  const { counts } = await store.dispatch(pickBackup());

  expect(counts).toMatchObject({ profiles: 2, medications: 1, readings: 5 });
});

test('an invalid record in the middle of a backup is named and nothing is restored', async () => {
  const { services, store, values } = await setUpFixtureDiary();
  const expected = new Map(values);
  await stubPickedFile(services, JSON.stringify(fixture).replace('93.5', '935'));

  const error = await store.dispatch(pickBackup()).catch(rejection => rejection);

  expect(error.problem.record).toMatchObject({ collection: 'readings', position: 3 });
  expect(values).toEqual(expected);
});

test('a file above 100 MB is refused without being read', async () => {
  const { services, store } = await setUpFixtureDiary();
  await stubPickedFile(services, '', 101 * 1024 * 1024);
  const readText = jest.spyOn(services.files, 'readText');

  const error = await store.dispatch(pickBackup()).catch(rejection => rejection);

  expect(error.problem.reason).toBe('tooLarge');
  expect(readText).not.toHaveBeenCalled();
});

test('a completed export ends the prompt for a backup', async () => {
  const { store } = await setUpFixtureDiary();

  await store.dispatch(exportBackup('save'));

  expect(selectIsBackupDue(store.getState(), nextYear)).toBe(false);
});

test('a cancelled share is not a backup', async () => {
  const { device, store } = await setUpFixtureDiary();
  device.updateSettings({ promptAnswer: 'decline' });

  await store.dispatch(exportBackup('share'));

  expect(selectLastBackupAt(store.getState())).toBeNull();
});

test('a record that is saved while the share sheet is open still needs a backup', async () => {
  const { services, store } = await setUpFixtureDiary();
  services.sharing.shareFile = () =>
    store.dispatch(saveRecord('notes', note)).then(() => 'completed');

  await store.dispatch(exportBackup('share'));

  expect(selectIsBackupDue(store.getState(), nextYear)).toBe(true);
});

test('a diary with unreadable readings is not exported', async () => {
  const { services, values } = await setUpFixtureDiary();
  values.set('readings:0', '[');
  const store = await startStore(services);

  await expect(store.dispatch(exportBackup('share'))).rejects.toThrow('corrupt');
});

test('deleting everything leaves no record in the storage', async () => {
  const { store, values } = await setUpFixtureDiary();

  await store.dispatch(deleteEverything());

  expect(selectIsDiaryEmpty(store.getState())).toBe(true);
  expect([...values.values()].join()).not.toMatch(/profile-1|provider-1/);
});

test('deleting everything removes the reminders', async () => {
  const { device, store } = await setUpFixtureDiary();
  device.scheduledNotifications = [{ id: 'dose' }];

  await store.dispatch(deleteEverything());

  expect(device.scheduledNotifications).toEqual([]);
});

test('deleting everything removes the temporary export files', async () => {
  const { store, fileContents } = await setUpFixtureDiary();
  await store.dispatch(exportBackup('share'));

  await store.dispatch(deleteEverything());

  expect(fileContents.size).toBe(0);
});
