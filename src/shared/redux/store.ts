import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { configureApiClient } from '../../services/api/apiClient';
import type { DeviceServices } from '../../services/device/DeviceServices';
import { restoreSession } from './account/sessionThunks';
import { createDiaryQueue, type DiaryQueue } from './diary/diaryQueue';
import { loadDiary } from './diary/storageThunks';
import { followLanguageSetting } from './followLanguageSetting';
import { persistedSlices } from './persistedSlices';
import { rootReducer, type RootState } from './rootReducer';
import { createSlicePersistence } from './slicePersistence';

export interface ThunkContext {
  services: DeviceServices;
  diaryQueue: DiaryQueue;
  /** Resolves when the persisted slices are on disk, and rejects if a write fails. */
  flushPersistedSlices: () => Promise<void>;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type StoreLoader = () => Promise<AppStore>;

async function createAppStore(services: DeviceServices): Promise<AppStore> {
  const persistence = createSlicePersistence(services.appStorage, persistedSlices);
  const context: ThunkContext = {
    services,
    diaryQueue: createDiaryQueue(),
    flushPersistedSlices: persistence.flush,
  };
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: await persistence.readState(),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both checks walk the whole state on every action, which a large diary makes slow.
        immutableCheck: false,
        serializableCheck: false,
      }),
    // The extension would serialise the whole diary on every action.
    devTools: false,
  });
  persistence.watchStore(store);
  followLanguageSetting(store, services);
  await Promise.all([store.dispatch(loadDiary()), store.dispatch(restoreSession())]);
  return store;
}

/** The interface and the background tasks share one store. A failed load can be retried. */
export function createStoreLoader(services: DeviceServices): StoreLoader {
  configureApiClient(services);
  let storePromise: Promise<AppStore> | undefined;
  return () => {
    storePromise ??= createAppStore(services).catch((error: unknown) => {
      storePromise = undefined;
      throw error;
    });
    return storePromise;
  };
}
