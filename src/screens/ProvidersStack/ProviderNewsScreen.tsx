import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { Illustration } from '../../components/common/Illustration';
import { ListScreen } from '../../components/common/ListScreen';
import { Skeleton } from '../../components/common/Skeleton';
import { Text } from '../../components/common/Text';
import { LoadingPlaceholder } from '../../components/Reception/LoadingPlaceholder';
import { usePractice } from '../../hooks/usePractice';
import type { ScreenProps } from '../../routes/rootStack';
import { getListNewsQueryKey, listNews } from '../../services/api/generated/api';
import { NewsCard } from './components/NewsCard';
import { RefreshStatus } from './components/RefreshStatus';
import { useMarkNewsRead } from './hooks/useMarkNewsRead';

export function ProviderNewsScreen({ route }: ScreenProps<'ProviderNews'>): ReactElement {
  const { practiceId } = route.params;
  const { t } = useTranslation();
  const { practice } = usePractice(practiceId);
  const news = useInfiniteQuery({
    queryKey: [...getListNewsQueryKey(practiceId), 'feed'],
    queryFn: ({ pageParam: cursor, signal }) => listNews(practiceId, { cursor }, {}, signal),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
  });
  const { refetch, error } = news;
  // A live update refreshes the cached practice, and the feed follows it.
  useEffect(() => void refetch({ cancelRefetch: false }), [refetch, practice]);
  useMarkNewsRead(practiceId);

  const items = news.data?.pages.flatMap(page => page.items) ?? practice?.news ?? [];

  return (
    <ListScreen
      title={t('providers.news.title')}
      listHeader={practice && <Text variant="cardTitle">{practice.name}</Text>}
      items={items}
      renderItem={item => <NewsCard item={item} />}
      placeholder={
        error || news.isPending ? (
          <LoadingPlaceholder error={error} onRetry={refetch} />
        ) : (
          <EmptyState
            illustration={<Illustration icon="megaphone" />}
            title={t('providers.news.emptyTitle')}
            message={t('providers.news.emptyMessage')}
          />
        )
      }
      onRefresh={refetch}
      onEndReached={() =>
        news.hasNextPage && !error && news.fetchNextPage({ cancelRefetch: false })
      }
      listFooter={
        news.isFetchingNextPage ? (
          <Skeleton cardCount={1} />
        ) : (
          items.length > 0 && (
            <RefreshStatus
              fetchedAt={null}
              error={error}
              onRetry={news.isFetchNextPageError ? news.fetchNextPage : refetch}
            />
          )
        )
      }
    />
  );
}
