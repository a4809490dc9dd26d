import type { ReactElement } from 'react';
import { ListScreen, type ListScreenProps } from '../../../components/common/ListScreen';
import { Skeleton } from '../../../components/common/Skeleton';
import { LoadingPlaceholder } from '../../../components/Reception/LoadingPlaceholder';
import { StaleNotice } from '../../../components/Reception/StaleNotice';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { PagedList } from '../../../hooks/usePagedList';
import type { PracticeFeature } from '../../../shared/domain/console/profileSchema';
import { useIsFeatureOff } from '../hooks/useIsFeatureOff';
import { FeatureOffNotice } from './FeatureOffNotice';

interface ConsoleListScreenProps<Item> extends Omit<
  ListScreenProps<Item>,
  'items' | 'placeholder' | 'onRefresh' | 'onEndReached'
> {
  list: Pick<PagedList<Item>, 'items' | 'error' | 'refetch'> & Partial<PagedList<Item>>;
  emptyState: ReactElement;
  /** The switch that decides whether patients see the items. */
  feature?: PracticeFeature;
}

/** A list from the server with its loading, error, outdated and empty states. */
export function ConsoleListScreen<Item extends { id: string }>({
  list: { items, error, refetch, loadMore, isLoadingMore },
  emptyState,
  feature,
  listHeader,
  listFooter,
  ...screenProps
}: ConsoleListScreenProps<Item>): ReactElement {
  const isOnline = useIsOnline();
  const isFeatureOff = useIsFeatureOff(feature);
  const isStale = items !== undefined && (!isOnline || error !== null);
  return (
    <ListScreen
      {...screenProps}
      items={items ?? []}
      onRefresh={refetch}
      onEndReached={loadMore}
      listHeader={
        (!!listHeader || isStale || isFeatureOff) && (
          <>
            {listHeader}
            {isStale && <StaleNotice error={error} onRetry={refetch} />}
            {feature && <FeatureOffNotice feature={feature} />}
          </>
        )
      }
      listFooter={isLoadingMore ? <Skeleton cardCount={1} /> : listFooter}
      placeholder={items ? emptyState : <LoadingPlaceholder error={error} onRetry={refetch} />}
    />
  );
}
