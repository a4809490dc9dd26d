import type { Formatter } from '../../locales/formatter';
import { i18n } from '../../locales/i18n';
import {
  END_OF_DAY,
  formatRange,
  START_OF_DAY,
  type DayGroup,
  type HourRange,
} from '../../shared/domain/practice/weeklyHours';

export function describeWeekdays(group: DayGroup, formatter: Formatter): string {
  return group.weekdays.map(weekday => formatter.formatWeekday(weekday)).join(', ');
}

export function describeRange(range: HourRange): string {
  const isAllDay = range.opens === START_OF_DAY && range.closes === END_OF_DAY;
  return isAllDay ? i18n.t('providers.hours.allDay') : formatRange(range);
}
