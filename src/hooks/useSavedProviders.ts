import { useMemo } from 'react';
import { resolveProvider, type Provider } from '../shared/domain/practice/provider';
import { selectProviders } from '../shared/redux/diary/selectors';
import { useAppSelector } from '../shared/redux/hooks';
import { selectCachedPractices } from '../shared/redux/practices/selectors';
import { useNow } from './useNow';

export interface ProviderListItem extends Provider {
  /** The id of the saved provider. */
  id: string;
  practiceId: string | null;
}

/** Returns the saved providers in the user's order with their current status. Sends no request. */
export function useSavedProviders(): ProviderListItem[] {
  const savedProviders = useAppSelector(selectProviders);
  const cachedPractices = useAppSelector(selectCachedPractices);
  const now = useNow();
  return useMemo(
    () =>
      savedProviders.map(saved => {
        const { id, practiceId } = saved;
        const cached = cachedPractices.find(entry => entry.practiceId === practiceId);
        return { id, practiceId, ...resolveProvider(saved, cached, now) };
      }),
    [savedProviders, cachedPractices, now],
  );
}
