import { hasErrorCode } from '../../../services/api/ApiError';
import { getPractice } from '../../../services/api/generated/api';
import type { PracticeDetail } from '../../../services/api/generated/api.schemas';
import { selectDiaryStatus } from '../diary/selectors';
import type { AppThunk } from '../store';
import { practiceFetched } from './practiceCacheSlice';
import { refreshSettled } from './practiceRefreshSlice';
import { selectCachedPractices, selectSavedPracticeIds } from './selectors';

let requestCount = 0;

type FetchOutcome = { practice: PracticeDetail | null } | { error: unknown };

async function fetchPractice(practiceId: string): Promise<FetchOutcome> {
  try {
    return { practice: await getPractice(practiceId) };
  } catch (error) {
    return hasErrorCode(error, 'practice_not_found') ? { practice: null } : { error };
  }
}

/** Fetches the practice into the cache. Never rejects: read a failure with `selectRefreshError`. */
export function refreshPractice(practiceId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const sequenceNumber = ++requestCount;
    const outcome = await fetchPractice(practiceId);
    const state = getState();
    if (sequenceNumber < (state.practiceRefresh[practiceId]?.sequenceNumber ?? 0)) {
      return;
    }
    if ('error' in outcome) {
      dispatch(refreshSettled({ practiceId, sequenceNumber, error: outcome.error }));
      return;
    }
    // While the diary is unreadable, any cached practice may be a saved one.
    const savedPracticeIds =
      selectDiaryStatus(state) === 'ready'
        ? selectSavedPracticeIds(state)
        : selectCachedPractices(state).map(entry => entry.practiceId);
    const fetchedAt = services.clock.getNow().toISOString();
    dispatch(practiceFetched({ practiceId, ...outcome, fetchedAt, savedPracticeIds }));
    dispatch(refreshSettled({ practiceId, sequenceNumber, error: null }));
  };
}
