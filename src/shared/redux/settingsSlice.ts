import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Settings {
  language: 'system' | 'de' | 'en';
  theme: 'system' | 'light' | 'dark';
  glucoseUnit: 'mg/dL' | 'mmol/L';
  /** Lets notifications name practices, people, medications and replies. */
  showNotificationDetails: boolean;
}

const initialState: Settings = {
  language: 'system',
  theme: 'system',
  glucoseUnit: 'mg/dL',
  showNotificationDetails: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    updateSettings: (state, action: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { updateSettings } = settingsSlice.actions;
