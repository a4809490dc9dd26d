import { combineSlices } from '@reduxjs/toolkit';
import { accountSlice } from './account/accountSlice';
import { appLockSettingsSlice } from './appLock/appLockSettingsSlice';
import { appLockSlice } from './appLock/appLockSlice';
import { diarySlice } from './diary/diarySlice';
import { profileSelectionSlice } from './diary/profileSelectionSlice';
import { practiceCacheSlice } from './practices/practiceCacheSlice';
import { practiceRefreshSlice } from './practices/practiceRefreshSlice';
import { settingsSlice } from './settingsSlice';

export const rootReducer = combineSlices(
  appLockSettingsSlice,
  appLockSlice,
  accountSlice,
  diarySlice,
  practiceCacheSlice,
  practiceRefreshSlice,
  profileSelectionSlice,
  settingsSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
