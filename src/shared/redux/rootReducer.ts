import { combineSlices } from '@reduxjs/toolkit';
import { settingsSlice } from './settingsSlice';

export const rootReducer = combineSlices(settingsSlice);

export type RootState = ReturnType<typeof rootReducer>;
