import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const LOCK_TIMEOUTS_MINUTES = [0, 1, 5] as const;

/** Separate from `settings`, so that a backup neither contains nor overwrites it. */
export const appLockSettingsSchema = z.object({
  isEnabled: z.boolean(),
  /** How long the app may be in the background without locking. */
  timeoutMinutes: z.literal(LOCK_TIMEOUTS_MINUTES),
  isEmergencyCardReadable: z.boolean(),
});

export type AppLockSettings = z.infer<typeof appLockSettingsSchema>;

/** Applies if the stored settings are unreadable. */
export const STRICTEST_APP_LOCK_SETTINGS: AppLockSettings = {
  isEnabled: true,
  timeoutMinutes: 0,
  isEmergencyCardReadable: false,
};

const initialState: AppLockSettings = {
  isEnabled: false,
  timeoutMinutes: 1,
  isEmergencyCardReadable: true,
};

export const appLockSettingsSlice = createSlice({
  name: 'appLockSettings',
  initialState,
  reducers: {
    appLockSettingsChanged: (state, action: PayloadAction<Partial<AppLockSettings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { appLockSettingsChanged } = appLockSettingsSlice.actions;
