import { createSelector } from '@reduxjs/toolkit';
import type { PracticeDetail } from '../../../services/api/generated/api.schemas';
import type { CachedPractice } from '../../domain/practice/practiceCache';
import { selectProviders } from '../diary/selectors';
import type { RootState } from '../rootReducer';

export function selectCachedPractices(state: RootState): readonly CachedPractice[] {
  return state.practiceCache.entries;
}

export function selectCachedPractice(
  state: RootState,
  practiceId: string | null | undefined,
): CachedPractice | undefined {
  return selectCachedPractices(state).find(entry => entry.practiceId === practiceId);
}

/** Null unless the practice is cached and still in the directory. */
export function selectPractice(
  state: RootState,
  practiceId: string | null | undefined,
): PracticeDetail | null {
  const cached = selectCachedPractice(state, practiceId);
  return cached && !cached.isRemoved ? cached.practice : null;
}

/** Returns why the latest refresh failed, or null. */
export function selectRefreshError(
  state: RootState,
  practiceId: string | null | undefined,
): unknown {
  return practiceId ? (state.practiceRefresh[practiceId]?.error ?? null) : null;
}

/** Sorted by id, so that reordering the providers does not change it. */
export const selectSavedPracticeIds = createSelector([selectProviders], providers =>
  providers.flatMap(provider => provider.practiceId ?? []).sort(),
);
