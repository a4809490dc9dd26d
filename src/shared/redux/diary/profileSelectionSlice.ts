import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const profileSelectionSchema = z.object({ profileId: z.string().nullable() });

const initialState: z.output<typeof profileSelectionSchema> = { profileId: null };

/** Separate from the diary, so that the emergency card can switch profiles on a full disk. */
export const profileSelectionSlice = createSlice({
  name: 'profileSelection',
  initialState,
  reducers: {
    switchProfile: (_state, action: PayloadAction<string>) => ({ profileId: action.payload }),
  },
});

export const { switchProfile } = profileSelectionSlice.actions;
