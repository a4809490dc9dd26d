import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import type { Page } from '../services/api/pagination';

export interface PagedList<Item> {
  /** Undefined until the first page has arrived. */
  items: Item[] | undefined;
  /** Why the latest fetch failed, or null. Earlier items stay available. */
  error: Error | null;
  isLoadingMore: boolean;
  loadMore(): void;
  refetch(): Promise<unknown>;
}

/** `queryKey` is the generated key of the list, so that invalidating that key refetches it. */
export function usePagedList<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | null) => Promise<Page<Item>>,
  { isEnabled = true } = {},
): PagedList<Item> {
  const query = useInfiniteQuery({
    queryKey: [...queryKey, 'pages'],
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    enabled: isEnabled,
  });
  return {
    items: isEnabled ? query.data?.pages.flatMap(page => page.items) : undefined,
    error: query.error,
    isLoadingMore: query.isFetchingNextPage,
    loadMore: () => {
      if (query.hasNextPage && !query.isFetching) {
        void query.fetchNextPage();
      }
    },
    refetch: query.refetch,
  };
}
