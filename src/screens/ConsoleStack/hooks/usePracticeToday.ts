import { useNow } from '../../../hooks/useNow';
import { getBerlinDate } from '../../../shared/domain/berlinTime';
import type { CalendarDate } from '../../../shared/domain/calendarDate';

/** The console works in German time, wherever the device is. */
export function usePracticeToday(): CalendarDate {
  return getBerlinDate(useNow());
}
