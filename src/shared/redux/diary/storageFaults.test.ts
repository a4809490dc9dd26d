import fc from 'fast-check';
import { createMemoryStorage } from '../../../../dev/testing/createMemoryStorage';
import { createTestDevice } from '../../../../dev/testing/createTestDevice';
import { getSortedRecords, seedDiary, startStore } from '../../../../dev/testing/diaryStore';
import { buildNote, buildProfile, buildReading } from '../../../../dev/testing/recordFactories';
import backupFixture from '../../domain/backup/fixtures/backup-v1.json';
import { restoreBackup } from './backupThunks';
import { deleteProfile, saveRecord, saveRecords } from './recordThunks';

const SEED = 20270111;
const PROFILE_IDS = ['anna', 'leo'];

function generateRecords(buildRecord, fieldArbitraries, count) {
  const arbitrary = fc.record({
    id: fc.uuid(),
    profileId: fc.constantFrom(...PROFILE_IDS),
    ...fieldArbitraries,
  });
  return fc
    .sample(arbitrary, { seed: SEED + count, numRuns: count, unbiased: true })
    .map(fields => buildRecord(fields));
}

function generateReadings(count) {
  return generateRecords(buildReading, { value1: fc.integer({ min: 1, max: 400 }) }, count);
}

// Long notes spread the diary over several chunks with few records.
const longTextArbitrary = fc.integer({ min: 5000, max: 10_000 }).map(length => 'x'.repeat(length));
const initialRecords = {
  profiles: PROFILE_IDS.map(id => buildProfile({ id })),
  notes: generateRecords(buildNote, { text: longTextArbitrary }, 50),
  readings: generateReadings(80),
};

const operations = {
  'a save': saveRecord('readings', generateReadings(1)[0]),
  'an import': saveRecords('readings', generateReadings(120)),
  'a profile deletion': deleteProfile('leo'),
  'a restore': restoreBackup(backupFixture),
};

const initialDisk = { diary: new Map(), app: new Map() };

function createServices(disk, wrapStorage = storage => storage) {
  return createTestDevice({
    diaryStorage: wrapStorage(createMemoryStorage(disk.diary)),
    appStorage: wrapStorage(createMemoryStorage(disk.app)),
  }).services;
}

async function readAfterRestart(disk) {
  const store = await startStore(createServices(disk));
  return JSON.stringify([getSortedRecords(store), store.getState().settings]);
}

/** Starts the app and runs `operation`, with `fault` at the storage call of `faultIndex`. */
async function runWithFault(operation, fault, faultIndex) {
  const disk = { diary: new Map(initialDisk.diary), app: new Map(initialDisk.app) };
  let callCount = 0;
  let killProcess;
  const killed = new Promise(resolve => (killProcess = () => resolve('killed')));

  const wrapMethod =
    method =>
    async (...args) => {
      const callIndex = callCount++;
      if (callIndex < faultIndex || (fault === 'an error' && callIndex > faultIndex)) {
        return method(...args);
      }
      if (fault === 'an error' || fault === 'lasting errors') {
        throw new Error('I/O error');
      }
      if (fault === 'a kill after the call' && callIndex === faultIndex) {
        await method(...args);
      }
      killProcess();
      return new Promise(() => {});
    };
  const services = createServices(disk, storage =>
    Object.fromEntries(Object.entries(storage).map(([name, method]) => [name, wrapMethod(method)])),
  );

  const completion = startStore(services).then(store =>
    store.dispatch(operation).then(
      () => 'confirmed',
      () => 'rejected',
    ),
  );
  const outcome = await Promise.race([completion, killed]);
  return { outcome, callCount, content: await readAfterRestart(disk) };
}

beforeAll(async () => {
  await seedDiary(await startStore(createServices(initialDisk)), initialRecords);
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

describe.each(Object.entries(operations))('%s', (_name, operation) => {
  test.each(['an error', 'lasting errors', 'a kill before the call', 'a kill after the call'])(
    'is applied completely or not at all with %s at any storage call',
    async fault => {
      const before = await readAfterRestart(initialDisk);
      const { content: after, callCount } = await runWithFault(operation, fault, Infinity);
      const allowedContents = { confirmed: [after], rejected: [before], killed: [before, after] };

      const violations = [];
      for (let faultIndex = 0; faultIndex < callCount; faultIndex++) {
        const { outcome, content } = await runWithFault(operation, fault, faultIndex);
        if (!allowedContents[outcome].includes(content)) {
          violations.push({ faultIndex, outcome });
        }
      }

      expect(after).not.toBe(before);
      expect(violations).toEqual([]);
    },
  );
});
