import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../../components/common/ListCard';
import { Notice } from '../../../../components/common/Notice';
import { SectionHeader } from '../../../../components/common/SectionHeader';
import {
  getListPracticeBookingsQueryKey,
  listPracticeBookings,
} from '../../../../services/api/generated/api';
import { fetchAllPages } from '../../../../services/api/pagination';
import type { CalendarDate } from '../../../../shared/domain/calendarDate';
import { usePracticeId } from '../../hooks/usePracticeId';
import { BookingRow } from '../BookingRow';

/** The bookings on `date` that the practice has cancelled, so that staff can phone the patients. */
export function CancelledBookings({ date }: { date: CalendarDate }): ReactElement | null {
  const { t } = useTranslation();
  const practiceId = usePracticeId();
  const params = { from: date, to: date, cancelled: true };
  const { data: bookings = [] } = useQuery({
    queryKey: getListPracticeBookingsQueryKey(practiceId, params),
    queryFn: () => fetchAllPages(page => listPracticeBookings(practiceId, { ...params, ...page })),
  });
  if (bookings.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('console.schedule.cancelledTitle')} />
      <Notice icon="call" message={t('console.schedule.cancelledHint')} />
      <ListCard>
        {bookings.map(booking => (
          <BookingRow key={booking.id} booking={booking} />
        ))}
      </ListCard>
    </>
  );
}
