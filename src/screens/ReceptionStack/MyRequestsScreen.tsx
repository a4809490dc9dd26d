import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../components/common/ListScreen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { Skeleton } from '../../components/common/Skeleton';
import { useNow } from '../../hooks/useNow';
import { usePagedList, type PagedList } from '../../hooks/usePagedList';
import { useUser } from '../../hooks/useUser';
import type { ScreenProps } from '../../routes/rootStack';
import { getListMyRequestsQueryKey, listMyRequests } from '../../services/api/generated/api';
import type {
  ListMyRequestsParams,
  RequestResponse,
} from '../../services/api/generated/api.schemas';
import {
  CLOSED_STATUSES,
  isRecentlyAnswered,
  OPEN_STATUSES,
} from '../../shared/domain/reception/request';
import { AccountListPlaceholder } from './components/AccountListPlaceholder';
import { RequestCard } from './components/RequestCard';
import { StaleNotice } from '../../components/Reception/StaleNotice';

const FILTERS = ['open', 'past'] as const;

function useRequestList(params: ListMyRequestsParams): PagedList<RequestResponse> {
  return usePagedList(
    getListMyRequestsQueryKey(params),
    cursor => listMyRequests({ ...params, cursor }),
    { isEnabled: useUser() !== null },
  );
}

export function MyRequestsScreen({ route }: ScreenProps<'MyRequests'>): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const practiceId = route.params?.practiceId;
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('open');
  const openList = useRequestList({ practiceId, status: OPEN_STATUSES });
  const pastList = useRequestList({ practiceId, status: CLOSED_STATUSES });

  const list = filter === 'open' ? openList : pastList;
  const items = list.items ?? [];
  // The two lists are fetched separately, so a request that has just closed can be in both.
  const recentItems = (filter === 'open' ? (pastList.items ?? []) : []).filter(
    request => isRecentlyAnswered(request, now) && !items.some(({ id }) => id === request.id),
  );
  const refetchLists = (): Promise<unknown> =>
    Promise.all([openList.refetch(), pastList.refetch()]);

  return (
    <ListScreen
      title={t('reception.requests.title')}
      items={list.items ? [...items, ...recentItems] : []}
      renderItem={request => <RequestCard request={request} />}
      getSectionTitle={request =>
        recentItems.includes(request) ? t('reception.requests.recent') : ''
      }
      onRefresh={refetchLists}
      onEndReached={list.loadMore}
      listHeader={
        <>
          <SegmentedControl
            label={t('reception.requests.filter')}
            container="screen"
            options={FILTERS.map(value => ({ value, label: t(`reception.requests.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
          {list.items && <StaleNotice error={list.error} onRetry={refetchLists} />}
        </>
      }
      listFooter={list.isLoadingMore && <Skeleton cardCount={1} />}
      placeholder={
        <AccountListPlaceholder
          list={list}
          emptyIcon="paper-plane"
          emptyTitle={t(`reception.requests.empty.${filter}.title`)}
          emptyMessage={t(`reception.requests.empty.${filter}.message`)}
        />
      }
    />
  );
}
