import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  getListPracticeBookingsQueryKey,
  listPracticeBookings,
} from '../../../services/api/generated/api';
import type { BookingResponse } from '../../../services/api/generated/api.schemas';
import { fetchAllPages } from '../../../services/api/pagination';
import type { DateRange } from '../../../shared/domain/calendarDate';
import { usePracticeId } from './usePracticeId';

/** Returns the bookings of `range` that have not started. A null range loads nothing. */
export function useUpcomingBookings(range: DateRange | null): UseQueryResult<BookingResponse[]> {
  const practiceId = usePracticeId();
  const dates = range && { from: range.from, to: range.to };
  return useQuery({
    queryKey: [...getListPracticeBookingsQueryKey(practiceId), dates],
    queryFn: dates
      ? () => fetchAllPages(page => listPracticeBookings(practiceId, { ...dates, ...page }))
      : skipToken,
  });
}
