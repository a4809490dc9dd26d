import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../../components/common/Footnote';
import { ListCard } from '../../../components/common/ListCard';
import { Notice } from '../../../components/common/Notice';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { Skeleton } from '../../../components/common/Skeleton';
import type { BookingResponse } from '../../../services/api/generated/api.schemas';
import { getErrorMessage } from '../../../services/api/getErrorMessage';
import type { QueryState } from '../hooks/consoleQueries';
import { BookingRow } from './BookingRow';

interface BookingListProps {
  query: QueryState<BookingResponse[]>;
}

const COLLAPSED_ROW_COUNT = 5;

/** The bookings that an absence or a cancellation affects, each with a way to call the patient. */
export function BookingList({ query }: BookingListProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const bookings = query.data;
  if (bookings === undefined) {
    return query.error ? (
      <Notice
        tone="warning"
        title={t('console.affected.loadFailed')}
        message={getErrorMessage(query.error)}
        action={{ label: t('common.retry'), onPress: query.refetch }}
      />
    ) : (
      <Skeleton cardCount={1} />
    );
  }
  if (bookings.length === 0) {
    return <Footnote icon="checkmark-circle-outline" text={t('console.affected.none')} />;
  }
  const visibleBookings = isExpanded ? bookings : bookings.slice(0, COLLAPSED_ROW_COUNT);
  const showAllAction = { label: t('common.showAll'), onPress: () => setIsExpanded(true) };
  return (
    <>
      <SectionHeader
        title={t('console.affected.title', { count: bookings.length })}
        action={visibleBookings.length < bookings.length ? showAllAction : undefined}
      />
      <ListCard>
        {visibleBookings.map(booking => (
          <BookingRow key={booking.id} booking={booking} />
        ))}
      </ListCard>
    </>
  );
}
