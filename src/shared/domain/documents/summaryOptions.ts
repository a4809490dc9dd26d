import moment from 'moment';
import { CALENDAR_DATE_FORMAT, type CalendarDate, type DateRange } from '../calendarDate';
import type { VitalType } from '../diary/vitalReading';

export const SUMMARY_MONTH_COUNTS = [1, 3, 6, 12, 60];

export type OptionalSection = VitalType | 'vaccinations';

export interface SummaryOptions {
  monthCount: number;
  excludedSections: OptionalSection[];
  noteIds: string[];
}

export type DocumentRequest = { profileId: string } & (
  { kind: 'emergencyCard' } | ({ kind: 'summary' } & SummaryOptions)
);

export function getSummaryPeriod(monthCount: number, today: CalendarDate): DateRange {
  const from = moment.utc(today).subtract(monthCount, 'months').format(CALENDAR_DATE_FORMAT);
  return { from, to: today };
}
