import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { getSearchPracticesQueryKey, searchPractices } from '../../services/api/generated/api';
import type { PracticeSummary } from '../../services/api/generated/api.schemas';
import { useDevice } from '../../services/device/DeviceContext';
import type { ProviderKind } from '../../shared/domain/diary/savedProvider';

export function useDirectorySearch(
  query: string,
  kind: ProviderKind | null,
): UseInfiniteQueryResult<PracticeSummary[]> {
  const { clock } = useDevice();
  const params = { q: query || undefined, kind };
  const search = useInfiniteQuery({
    queryKey: [...getSearchPracticesQueryKey(params), 'pages'],
    queryFn: ({ pageParam: cursor, signal }) =>
      searchPractices({ ...params, cursor, openAt: clock.getNow().toISOString() }, {}, signal),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: data => data.pages.flatMap(page => page.items),
    placeholderData: keepPreviousData,
  });
  // The server computes each result's open status, which the next minute may change.
  const { refetch } = search;
  useEffect(() => clock.subscribe(() => void refetch({ cancelRefetch: false })), [clock, refetch]);
  return search;
}
