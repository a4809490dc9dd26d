import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { PracticeDetail } from '../../../services/api/generated/api.schemas';
import { limitPracticeCache, type CachedPractice } from '../../domain/practice/practiceCache';
import { diaryReplaced } from '../diary/diarySlice';

/** Raise this when `PracticeDetail` gains a field, so that older caches are discarded. */
const CACHE_VERSION = 1;

export const practiceCacheSchema = z.object({
  version: z.literal(CACHE_VERSION),
  /** Ordered by last fetch, newest first. */
  entries: z.array(
    z.object({
      practiceId: z.string(),
      practice: z.custom<PracticeDetail | null>(value => typeof value === 'object'),
      isRemoved: z.boolean(),
      fetchedAt: z.string(),
      newsReadUntil: z.string().nullable(),
    }),
  ),
});

interface FetchResult {
  practiceId: string;
  /** Null if the practice has left the directory. */
  practice: PracticeDetail | null;
  fetchedAt: string;
  savedPracticeIds: string[];
}

const initialState: z.output<typeof practiceCacheSchema> = { version: CACHE_VERSION, entries: [] };

export const practiceCacheSlice = createSlice({
  name: 'practiceCache',
  initialState,
  reducers: {
    practiceFetched: (state, { payload }: PayloadAction<FetchResult>) => {
      const { practiceId, practice, fetchedAt, savedPracticeIds } = payload;
      const entries = original(state.entries) ?? [];
      const previous = entries.find(entry => entry.practiceId === practiceId);
      const updated: CachedPractice = {
        practiceId,
        practice: practice ?? previous?.practice ?? null,
        isRemoved: practice === null,
        fetchedAt,
        newsReadUntil: previous?.newsReadUntil ?? null,
      };
      const otherEntries = entries.filter(entry => entry !== previous);
      state.entries = limitPracticeCache([updated, ...otherEntries], savedPracticeIds);
    },
    markNewsRead: (state, { payload: practiceId }: PayloadAction<string>) => {
      const entry = state.entries.find(candidate => candidate.practiceId === practiceId);
      const newestItem = entry?.practice?.news[0];
      if (entry && newestItem) {
        entry.newsReadUntil = newestItem.publishedAt;
      }
    },
  },
  extraReducers: builder => builder.addCase(diaryReplaced, () => initialState),
});

export const { practiceFetched, markNewsRead } = practiceCacheSlice.actions;
