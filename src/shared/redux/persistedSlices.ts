import { settingsSchema } from '../domain/settings';
import { accountSchema } from './account/accountSlice';
import { appLockSettingsSchema, STRICTEST_APP_LOCK_SETTINGS } from './appLock/appLockSettingsSlice';
import { profileSelectionSchema } from './diary/profileSelectionSlice';
import { practiceCacheSchema } from './practices/practiceCacheSlice';
import type { PersistedSlices } from './slicePersistence';

/** The slices that redux-persist stores. The diary has its own storage. */
export const persistedSlices: PersistedSlices = {
  appLockSettings: { schema: appLockSettingsSchema, unreadableState: STRICTEST_APP_LOCK_SETTINGS },
  practiceCache: { schema: practiceCacheSchema },
  account: { schema: accountSchema },
  profileSelection: { schema: profileSelectionSchema },
  settings: { schema: settingsSchema },
};
