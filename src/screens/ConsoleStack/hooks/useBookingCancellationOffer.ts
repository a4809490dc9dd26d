import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../components/common/ConfirmProvider';
import { cancelPracticeBookings, listPracticeBookings } from '../../../services/api/generated/api';
import type { DateRange } from '../../../shared/domain/calendarDate';
import { usePracticeId } from './usePracticeId';

/**
 * Returns a function that offers to cancel the bookings in a saved absence, if there are any.
 * It resolves to the number of cancelled bookings.
 */
export function useBookingCancellationOffer(): (absence: DateRange) => Promise<number> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const practiceId = usePracticeId();

  return async ({ from, to }) => {
    const { totalCount: count } = await listPracticeBookings(practiceId, { from, to, limit: 1 });
    const shouldCancel =
      count > 0 &&
      (await confirm({
        title: t('console.affected.question', { count }),
        message: t('console.absences.cancelOffer'),
        confirmLabel: t('console.affected.confirm'),
        cancelLabel: t('reception.cancellation.keep', { count }),
        isDestructive: true,
      }));
    if (!shouldCancel) {
      return 0;
    }
    return (await cancelPracticeBookings(practiceId, { from, to })).cancelledBookingCount;
  };
}
