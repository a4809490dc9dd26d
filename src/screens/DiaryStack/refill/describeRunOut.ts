import type { TFunction } from 'i18next';
import type { Formatter } from '../../../locales/formatter';
import { countDaysBetween, type CalendarDate } from '../../../shared/domain/calendarDate';

export function describeRunOut(
  runOutDate: CalendarDate,
  today: CalendarDate,
  t: TFunction,
  formatter: Formatter,
): string {
  const count = countDaysBetween(today, runOutDate);
  const date = formatter.formatRelativeDate(runOutDate, today);
  if (count < 0) {
    return t('daily.stock.ranOut', { date });
  }
  return count <= 1
    ? t('daily.stock.runsOutSoon', { date })
    : t('daily.stock.runsOut', { count, date });
}
