import { useCallback, useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { useAutoRefresh } from '../../../hooks/useAutoRefresh';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { refreshSavedPractices } from '../../../shared/redux/practices/providerThunks';
import {
  selectCachedPractice,
  selectCachedPractices,
  selectRefreshError,
  selectSavedPracticeIds,
} from '../../../shared/redux/practices/selectors';

interface ListRefresh {
  /** The oldest update among the saved practices. */
  fetchedAt: string | null;
  error: unknown;
  refresh: () => Promise<void>;
}

/** Keeps every saved practice current. */
export function useListRefresh(): ListRefresh {
  const dispatch = useAppDispatch();
  const practiceIds = useAppSelector(selectSavedPracticeIds, shallowEqual);
  const refresh = useCallback(
    () => dispatch(refreshSavedPractices(practiceIds)),
    [dispatch, practiceIds],
  );
  useAutoRefresh(refresh);

  // A restore empties the cache, even if it leaves the same practices saved.
  const isCacheEmpty = useAppSelector(state => selectCachedPractices(state).length === 0);
  useEffect(() => {
    if (isCacheEmpty) {
      void refresh();
    }
  }, [isCacheEmpty, refresh]);

  const fetchedAt = useAppSelector(
    state => practiceIds.flatMap(id => selectCachedPractice(state, id)?.fetchedAt ?? []).sort()[0],
  );
  const error = useAppSelector(state =>
    practiceIds.map(id => selectRefreshError(state, id)).find(Boolean),
  );
  return { fetchedAt: fetchedAt ?? null, error, refresh };
}
