import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { DeviceServices } from '../../services/device/DeviceServices';
import { rootReducer, type RootState } from './rootReducer';

export interface ThunkContext {
  services: DeviceServices;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type StoreLoader = () => Promise<AppStore>;

async function createAppStore(services: DeviceServices): Promise<AppStore> {
  const context: ThunkContext = { services };
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both checks walk the whole state on every action, which a large diary makes slow.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

/** The interface and the background tasks share one store. A failed load can be retried. */
export function createStoreLoader(services: DeviceServices): StoreLoader {
  let storePromise: Promise<AppStore> | undefined;
  return () => {
    storePromise ??= createAppStore(services).catch((error: unknown) => {
      storePromise = undefined;
      throw error;
    });
    return storePromise;
  };
}
