import { combineSlices } from '@reduxjs/toolkit';
import { diarySlice } from './diary/diarySlice';
import { profileSelectionSlice } from './diary/profileSelectionSlice';
import { settingsSlice } from './settingsSlice';

export const rootReducer = combineSlices(diarySlice, profileSelectionSlice, settingsSlice);

export type RootState = ReturnType<typeof rootReducer>;
