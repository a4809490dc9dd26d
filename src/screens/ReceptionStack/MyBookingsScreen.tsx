import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../components/common/ListScreen';
import { Skeleton } from '../../components/common/Skeleton';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePagedList } from '../../hooks/usePagedList';
import { useUser } from '../../hooks/useUser';
import { getListMyBookingsQueryKey, listMyBookings } from '../../services/api/generated/api';
import { AccountListPlaceholder } from './components/AccountListPlaceholder';
import { BookingCard } from './components/BookingCard';
import { StaleNotice } from '../../components/Reception/StaleNotice';

export function MyBookingsScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const list = usePagedList(
    getListMyBookingsQueryKey(),
    cursor => listMyBookings({ upcoming: true, cursor }),
    { isEnabled: useUser() !== null },
  );
  const isStale = list.items !== undefined && (!isOnline || list.error !== null);
  return (
    <ListScreen
      title={t('reception.bookings.title')}
      items={list.items ?? []}
      renderItem={booking => <BookingCard booking={booking} />}
      onRefresh={list.refetch}
      onEndReached={list.loadMore}
      listHeader={isStale && <StaleNotice error={list.error} onRetry={list.refetch} />}
      listFooter={list.isLoadingMore && <Skeleton cardCount={1} />}
      placeholder={
        <AccountListPlaceholder
          list={list}
          emptyIcon="calendar"
          emptyTitle={t('reception.bookings.empty.title')}
          emptyMessage={t('reception.bookings.empty.message')}
        />
      }
    />
  );
}
