import type { FederalState } from '../../../services/api/generated/api.schemas';
import type { CalendarDate } from '../calendarDate';
import holidayTable from '../generated/publicHolidays.json';

export type PublicHoliday = (typeof holidayTable)[number];

/** Without a `state`, only nationwide holidays apply. */
export function findPublicHoliday(
  date: CalendarDate,
  state: FederalState | null,
): PublicHoliday | undefined {
  return holidayTable.find(
    ({ dates, states }) =>
      dates.includes(date) && (states === null || (state !== null && states.includes(state))),
  );
}
