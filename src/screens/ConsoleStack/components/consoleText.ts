import { capitalize, type Formatter } from '../../../locales/formatter';
import type { CalendarDate, DateRange } from '../../../shared/domain/calendarDate';

/** "Mon 15 Feb – Fri 19 Feb", or one date for a single day. */
export function formatDateRange(
  { from, to }: DateRange,
  today: CalendarDate,
  formatter: Formatter,
): string {
  const dates = from === to ? [from] : [from, to];
  return capitalize(dates.map(date => formatter.formatRelativeDate(date, today)).join(' – '));
}

/** "5.0": the decimal stays, so that an average is not mistaken for a count. */
export function formatAverage(average: number, { language }: Formatter): string {
  return average.toFixed(1).replace('.', language === 'de' ? ',' : '.');
}
