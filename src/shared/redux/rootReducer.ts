import { combineSlices } from '@reduxjs/toolkit';
import { accountSlice } from './account/accountSlice';
import { diarySlice } from './diary/diarySlice';
import { profileSelectionSlice } from './diary/profileSelectionSlice';
import { practiceCacheSlice } from './practices/practiceCacheSlice';
import { practiceRefreshSlice } from './practices/practiceRefreshSlice';
import { settingsSlice } from './settingsSlice';

export const rootReducer = combineSlices(
  accountSlice,
  diarySlice,
  practiceCacheSlice,
  practiceRefreshSlice,
  profileSelectionSlice,
  settingsSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
