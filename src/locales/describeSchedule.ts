import type { TFunction } from 'i18next';
import { ALL_WEEKDAYS, type Medication } from '../shared/domain/diary/medication';
import type { Formatter } from './formatter';

/** "After breakfast · 08:00, 19:00" or "Mon, Thu 08:00" */
export function describeSchedule(
  { schedule, doseTimes, weekdays }: Medication,
  t: TFunction,
  formatter: Formatter,
): string {
  if (doseTimes.length === 0) {
    return schedule || t('diary.medications.noFixedTimes');
  }
  const days =
    weekdays.length === ALL_WEEKDAYS.length
      ? t('diary.medications.daily')
      : weekdays.map(weekday => formatter.formatWeekday(weekday, 'short')).join(', ');
  return [`${days} ${doseTimes.join(', ')}`, schedule].filter(Boolean).join(' · ');
}
