import type { TFunction } from 'i18next';
import { WEEKDAYS } from '../shared/domain/calendarDate';
import type { Medication } from '../shared/domain/diary/medication';
import type { Formatter } from './formatter';
import { joinDetails } from './joinDetails';

/** "Daily 08:00, 19:00 · After breakfast" or "Mon, Thu 08:00 · 0.5 per dose" */
export function describeSchedule(
  { schedule, doseTimes, weekdays, unitsPerDose }: Medication,
  t: TFunction,
  formatter: Formatter,
): string {
  if (doseTimes.length === 0) {
    return schedule || t('diary.medications.noFixedTimes');
  }
  const days =
    weekdays.length === WEEKDAYS.length
      ? t('diary.medications.daily')
      : weekdays.map(weekday => formatter.formatWeekday(weekday, 'short')).join(', ');
  const amount =
    unitsPerDose !== 1 && t('daily.doses.amount', { amount: formatter.formatNumber(unitsPerDose) });
  return joinDetails(`${days} ${doseTimes.join(', ')}`, amount, schedule);
}
