import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/**
 * `covered` hides the content from the moment the app enters the background, so that it is not
 * visible for a frame on a return after the timeout.
 */
export type AppLockState =
  { status: 'unlocked' | 'locked' } | { status: 'covered'; coveredAtMs: number };

export type LockStatus = AppLockState['status'];

/** Not persisted: each start is locked. */
export const appLockSlice = createSlice({
  name: 'appLock',
  initialState: { status: 'locked' } as AppLockState,
  reducers: {
    appLockChanged: (_, action: PayloadAction<AppLockState>) => action.payload,
  },
});

export const { appLockChanged } = appLockSlice.actions;
