import { useCallback } from 'react';
import type { PracticeDetail } from '../services/api/generated/api.schemas';
import { useAppDispatch, useAppSelector } from '../shared/redux/hooks';
import { refreshPractice } from '../shared/redux/practices/refreshPractice';
import {
  selectCachedPractice,
  selectPractice,
  selectRefreshError,
} from '../shared/redux/practices/selectors';
import { useAutoRefresh } from './useAutoRefresh';

export interface PracticeResult {
  /** Null while the first fetch runs, after it failed, and if the practice left the directory. */
  practice: PracticeDetail | null;
  isRemoved: boolean;
  /** Why the latest refresh failed, or null. A cached `practice` stays available. */
  error: unknown;
  refresh: () => Promise<void>;
}

/** Returns the cached practice at once and keeps it current. */
export function usePractice(practiceId: string | null | undefined): PracticeResult {
  const dispatch = useAppDispatch();
  const refresh = useCallback(async () => {
    if (practiceId) {
      await dispatch(refreshPractice(practiceId));
    }
  }, [dispatch, practiceId]);
  useAutoRefresh(refresh);
  return {
    practice: useAppSelector(state => selectPractice(state, practiceId)),
    isRemoved: useAppSelector(state => selectCachedPractice(state, practiceId)?.isRemoved ?? false),
    error: useAppSelector(state => selectRefreshError(state, practiceId)),
    refresh,
  };
}
