import { setUpDiary } from '../../../../dev/testing/diaryStore';
import {
  buildProfile,
  buildReading,
  TEST_PROFILE_ID,
} from '../../../../dev/testing/recordFactories';
import { MAX_CSV_BYTES } from '../../domain/vitalsCsv/parseVitalsCsv';
import { selectRecords } from '../diary/selectors';
import { analyzeVitalsFile, createVitalsFile, importReadings } from './vitalsCsvThunks';

const CSV = 'Date,Sys,Dia,Pulse\n2026-05-14 07:30,121,79,64';

async function setUpImport(records) {
  const { services, store } = await setUpDiary(records);
  const file = { ...(await services.files.writeText('a.csv', 'text/csv', CSV)), sizeBytes: 50 };
  const importFile = async (source, profileId = TEST_PROFILE_ID) => {
    const preview = await store.dispatch(analyzeVitalsFile(source, profileId));
    await store.dispatch(importReadings(preview.readings, profileId));
    return preview;
  };
  return { store, file, importFile };
}

test('importing a file twice adds nothing', async () => {
  const { store, file, importFile } = await setUpImport();
  await importFile(file);

  const preview = await importFile(file);

  expect(preview.duplicateCount).toBe(2);
  expect(selectRecords(store.getState(), 'readings')).toHaveLength(2);
});

test('readings of another profile are not duplicates', async () => {
  const profiles = [buildProfile({ id: TEST_PROFILE_ID }), buildProfile({ id: 'other' })];
  const { file, importFile } = await setUpImport({ profiles });
  await importFile(file);

  const preview = await importFile(file, 'other');

  expect(preview.readings).toHaveLength(2);
});

test('an export holds nothing new for its own profile', async () => {
  const readings = [buildReading({ takenAt: '2027-01-09T06:40:12.345Z', value1: 70.25 })];
  const { store, importFile } = await setUpImport({ readings });
  const file = await store.dispatch(createVitalsFile(TEST_PROFILE_ID, 'de'));

  const preview = await importFile({ ...file, sizeBytes: 200 });

  expect(preview).toMatchObject({ readings: [], duplicateCount: 1, rejectedRows: [] });
});

test.each([
  [MAX_CSV_BYTES + 1, 'tooLarge'],
  [MAX_CSV_BYTES, 'unreadable'],
])(
  'the size limit is checked before reading: a missing file of %i bytes is %s',
  async (sizeBytes, status) => {
    const { store, file } = await setUpImport();
    const missingFile = { ...file, uri: 'memory://missing', sizeBytes };

    expect(await store.dispatch(analyzeVitalsFile(missingFile, TEST_PROFILE_ID))).toEqual({
      status,
    });
  },
);
