import type { DeviceServices } from '../../src/services/device/DeviceServices';
import { mapCollections, type DiaryRecord } from '../../src/shared/domain/diary/collections';
import type { DiaryChange } from '../../src/shared/domain/diary/diaryChange';
import { changeDiary } from '../../src/shared/redux/diary/recordThunks';
import { selectProfiles, selectRecords } from '../../src/shared/redux/diary/selectors';
import { waitForHistory } from '../../src/shared/redux/diary/storageThunks';
import { createStoreLoader, type AppStore } from '../../src/shared/redux/store';
import { createTestDevice, type TestDevice } from './createTestDevice';
import { buildProfile, TEST_PROFILE_ID } from './recordFactories';

/** Starts the app's store on `services` and waits until the whole diary is loaded. */
export async function startStore(services: DeviceServices): Promise<AppStore> {
  const store = await createStoreLoader(services)();
  await store.dispatch(waitForHistory());
  return store;
}

/** Replaces the default profile with `records.profiles`, or with one of `TEST_PROFILE_ID`. */
export async function seedDiary(store: AppStore, records: DiaryChange['save'] = {}): Promise<void> {
  await store.dispatch(
    changeDiary({
      save: { profiles: [buildProfile({ id: TEST_PROFILE_ID })], ...records },
      delete: { profiles: selectProfiles(store.getState()).map(profile => profile.id) },
    }),
  );
}

/** Starts the app's store on a new test device and seeds its diary. */
export async function setUpDiary(
  records?: DiaryChange['save'],
  overrides?: Partial<DeviceServices>,
): Promise<TestDevice & { store: AppStore }> {
  const testDevice = createTestDevice(overrides);
  const store = await startStore(testDevice.services);
  await seedDiary(store, records);
  return { ...testDevice, store };
}

/** Waits until the persisted slices are in the storage, which a restart then reads. */
export function flushSlices(store: AppStore): Promise<void> {
  return store.dispatch((_dispatch, _getState, context) => context.flushPersistedSlices());
}

/** Returns every collection sorted by id, for comparisons. */
export function getSortedRecords(store: AppStore): Record<string, DiaryRecord[]> {
  return mapCollections(name =>
    [...selectRecords(store.getState(), name)].sort((first, second) =>
      first.id < second.id ? -1 : 1,
    ),
  );
}
