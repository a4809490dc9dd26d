import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { mapCollections } from '../../domain/diary/collections';
import {
  STORAGE_FORMAT_VERSION,
  type DiaryChunks,
  type Manifest,
  type StoredDiary,
} from './diaryStorage';
import type { LoadStatus } from './loadStatus';

interface DiaryState extends StoredDiary {
  status: LoadStatus;
  /** The status of readings and doses. */
  historyStatus: LoadStatus;
}

interface DiaryUpdate extends Partial<Pick<DiaryState, 'status' | 'historyStatus'>> {
  manifest?: Manifest;
  chunks?: Partial<DiaryChunks>;
}

export const EMPTY_DIARY: StoredDiary = {
  manifest: {
    formatVersion: STORAGE_FORMAT_VERSION,
    chunkCounts: mapCollections(() => 0),
    lastBackupAt: null,
    changedSince: null,
    pendingSettings: null,
  },
  chunks: mapCollections(() => []),
};

const initialState: DiaryState = { ...EMPTY_DIARY, status: 'loading', historyStatus: 'loading' };

/** Mirrors the storage. Only the thunks of this directory change it, after a read or write. */
export const diarySlice = createSlice({
  name: 'diary',
  initialState,
  reducers: {
    diaryUpdated: (state, { payload }: PayloadAction<DiaryUpdate>) => {
      const { chunks, ...fields } = payload;
      Object.assign(state, fields);
      Object.assign(state.chunks, chunks);
    },
  },
});

export const { diaryUpdated } = diarySlice.actions;

/** Follows a restore or a deletion of everything, so that slices can drop derived data. */
export const diaryReplaced = createAction('diary/replaced');
