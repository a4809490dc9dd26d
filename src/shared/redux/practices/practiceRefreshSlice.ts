import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface RefreshOutcome {
  practiceId: string;
  /** Increases with each request, so that a slow response cannot replace a newer one. */
  sequenceNumber: number;
  /** Null after a success. */
  error: unknown;
}

const initialState: Partial<Record<string, RefreshOutcome>> = {};

/** The outcome of the latest refresh of each practice. It is not persisted. */
export const practiceRefreshSlice = createSlice({
  name: 'practiceRefresh',
  initialState,
  reducers: {
    refreshSettled: (state, { payload }: PayloadAction<RefreshOutcome>) => {
      state[payload.practiceId] = payload;
    },
  },
});

export const { refreshSettled } = practiceRefreshSlice.actions;
