import { createTestDevice } from '../../../../dev/testing/createTestDevice';
import { getSortedRecords, startStore, setUpDiary } from '../../../../dev/testing/diaryStore';
import {
  buildDose,
  buildMedication,
  buildNote,
  buildProfile,
  buildProvider,
  buildReading,
  TEST_PROFILE_ID,
} from '../../../../dev/testing/recordFactories';
import { loadSampleDiary } from '../../../../dev/sampleDiary';
import { switchProfile } from './profileSelectionSlice';
import {
  deleteProfile,
  deleteRecord,
  saveRecord,
  saveRecords,
  undoDelete,
  updateRecord,
} from './recordThunks';
import {
  selectCurrentProfile,
  selectProviderName,
  selectProviders,
  selectReadings,
  selectRecords,
} from './selectors';

test('a saved record gets an id and survives a restart', async () => {
  const { services, store } = await setUpDiary();

  const note = await store.dispatch(
    saveRecord('notes', { profileId: TEST_PROFILE_ID, date: '2027-01-05', text: 'Cough' }),
  );

  expect(getSortedRecords(await startStore(services)).notes).toEqual([
    { ...note, id: expect.any(String), text: 'Cough' },
  ]);
});

test('a failed write leaves the store unchanged', async () => {
  const { services, store } = await setUpDiary();
  jest.spyOn(services.diaryStorage, 'setMany').mockRejectedValue(new Error('Disk full'));

  await expect(store.dispatch(saveRecord('notes', buildNote()))).rejects.toThrow('Disk full');

  expect(getSortedRecords(store).notes).toEqual([]);
});

test('saving a reading writes one small value', async () => {
  const { services, store } = await setUpDiary({
    readings: Array.from({ length: 1500 }, () => buildReading()),
  });
  const setMany = jest.spyOn(services.diaryStorage, 'setMany');
  const reading = buildReading();

  await store.dispatch(saveRecord('readings', reading));

  expect(setMany.mock.calls).toEqual([[{ 'readings:0': JSON.stringify([reading]) }]]);
});

test('one invalid record rejects the whole batch', async () => {
  const { store } = await setUpDiary();
  const readings = [buildReading(), { ...buildReading(), value1: 900 }];

  await expect(store.dispatch(saveRecords('readings', readings))).rejects.toThrow('value1');

  expect(getSortedRecords(store).readings).toEqual([]);
});

test('a large batch reports its progress', async () => {
  const { store } = await setUpDiary();
  const readings = Array.from({ length: 2500 }, () => buildReading());
  const onProgress = jest.fn();

  await store.dispatch(saveRecords('readings', readings, onProgress));

  expect(onProgress.mock.calls).toEqual([
    [2000, 2500],
    [2500, 2500],
  ]);
});

test('concurrent updates of one record keep both changes', async () => {
  const { store } = await setUpDiary({ medications: [buildMedication({ id: 'ramipril' })] });

  await Promise.all([
    store.dispatch(updateRecord('medications', 'ramipril', { dose: '10 mg' })),
    store.dispatch(updateRecord('medications', 'ramipril', { active: false })),
  ]);

  expect(getSortedRecords(store).medications).toMatchObject([{ dose: '10 mg', active: false }]);
});

test('rejects a record of an unknown profile', async () => {
  const { store } = await setUpDiary();

  const result = store.dispatch(saveRecord('notes', buildNote({ profileId: 'unknown' })));

  await expect(result).rejects.toThrow('profileId');
});

describe('deleting a medication', () => {
  const records = {
    medications: [buildMedication({ id: 'ramipril' })],
    doses: [buildDose({ medicationId: 'ramipril' })],
  };

  test('deletes its doses', async () => {
    const { store } = await setUpDiary(records);

    await store.dispatch(deleteRecord('medications', 'ramipril'));

    expect(getSortedRecords(store).doses).toEqual([]);
  });

  test('can be undone with its doses', async () => {
    const { services, store } = await setUpDiary(records);
    const deleted = await store.dispatch(deleteRecord('medications', 'ramipril'));

    await store.dispatch(undoDelete(deleted));

    expect(getSortedRecords(await startStore(services))).toMatchObject(records);
  });
});

test("a record keeps its provider's name after the provider is removed", async () => {
  const { store } = await setUpDiary({
    providers: [buildProvider({ id: 'doctor', name: 'Dr. Köhler' })],
    notes: [buildNote({ providerId: 'doctor' })],
  });

  await store.dispatch(deleteRecord('providers', 'doctor'));

  const [note] = selectRecords(store.getState(), 'notes');
  expect(selectProviderName(store.getState(), note)).toBe('Dr. Köhler');
});

test("deleting a profile deletes its records and keeps the others'", async () => {
  const { services } = createTestDevice();
  const store = await startStore(services);
  await loadSampleDiary(store, services.clock.getNow());
  const { id } = selectCurrentProfile(store.getState());
  const expected = Object.values(getSortedRecords(store))
    .flat()
    .filter(record => record.id !== id && record.profileId !== id);

  await store.dispatch(deleteProfile(id));

  expect(Object.values(getSortedRecords(await startStore(services))).flat()).toEqual(expected);
});

test('the last profile cannot be deleted', async () => {
  const { store } = await setUpDiary();

  await expect(store.dispatch(deleteProfile(TEST_PROFILE_ID))).rejects.toThrow('last profile');
});

test('another profile becomes current when the current one is deleted', async () => {
  const { store } = await setUpDiary({
    profiles: [buildProfile({ id: 'anna' }), buildProfile({ id: 'leo' })],
  });
  store.dispatch(switchProfile('leo'));

  await store.dispatch(deleteProfile('leo'));

  expect(selectCurrentProfile(store.getState()).id).toBe('anna');
});

test('providers are listed by sort order', async () => {
  const providers = [buildProvider({ sortOrder: 1 }), buildProvider({ sortOrder: 0 })];

  const { store } = await setUpDiary({ providers });

  expect(selectProviders(store.getState())).toEqual([providers[1], providers[0]]);
});

test('readings of one type are listed oldest first', async () => {
  const later = buildReading({ takenAt: '2027-01-05T08:00:00Z' });
  const earlier = buildReading({ takenAt: '2027-01-05T08:30:00+01:00' });

  const { store } = await setUpDiary({
    readings: [later, buildReading({ type: 'pulse', unit: 'bpm' }), earlier],
  });

  expect(selectReadings(store.getState(), TEST_PROFILE_ID, 'weight')).toEqual([earlier, later]);
});
