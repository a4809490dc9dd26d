import { useMemo } from 'react';
import { useNow } from '../../../hooks/useNow';
import { usePractice } from '../../../hooks/usePractice';
import { usePracticeRoom } from '../../../hooks/usePracticeRoom';
import type { ProvidersParamList } from '../../../routes/ProvidersRoutes';
import type { SavedProvider } from '../../../shared/domain/diary/savedProvider';
import { findEmbeddedCover } from '../../../shared/domain/practice/practiceCache';
import { resolveProvider, type Provider } from '../../../shared/domain/practice/provider';
import { selectProviderByPracticeId, selectRecord } from '../../../shared/redux/diary/selectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import {
  selectCachedPractice,
  selectCachedPractices,
} from '../../../shared/redux/practices/selectors';

export interface ProviderDetail {
  /** Null while an unsaved practice loads, and if it cannot be loaded. */
  provider: Provider | null;
  saved: SavedProvider | undefined;
  /** True if there is nothing to load: the provider is deleted or has left the directory. */
  isMissing: boolean;
  error: unknown;
  refresh: () => Promise<void>;
}

export function useProviderDetail(params: ProvidersParamList['ProviderDetail']): ProviderDetail {
  const now = useNow();
  const saved = useAppSelector(state => {
    if ('providerId' in params) {
      return selectRecord(state, 'providers', params.providerId);
    }
    return params.isPreview ? undefined : selectProviderByPracticeId(state, params.practiceId);
  });
  const practiceId = 'practiceId' in params ? params.practiceId : saved?.practiceId;
  const { isRemoved, error, refresh } = usePractice(practiceId);
  usePracticeRoom(practiceId ?? null);
  const entries = useAppSelector(selectCachedPractices);
  const ownEntry = useAppSelector(state => selectCachedPractice(state, practiceId));

  const provider = useMemo(() => {
    const cached = ownEntry ?? (practiceId ? findEmbeddedCover(entries, practiceId) : undefined);
    const fallback = saved ?? cached?.practice;
    return fallback ? resolveProvider(fallback, cached, now) : null;
  }, [entries, now, ownEntry, practiceId, saved]);

  return { provider, saved, isMissing: !practiceId || isRemoved, error, refresh };
}
