import type { TFunction } from 'i18next';
import { markGermanTime } from '../Providers/describeProvider';
import type { Formatter } from '../../locales/formatter';
import { getBerlinDate } from '../../shared/domain/berlinTime';
import { getLocalDate, type CalendarDate } from '../../shared/domain/calendarDate';
import type { Appointment } from '../../shared/domain/diary/appointment';

const HOUR_MINUTES = 60;
const DAY_MINUTES = 24 * HOUR_MINUTES;

/** A booked appointment has the practice's date; a typed one has the device's. */
export function getAppointmentDate({ source, start }: Appointment): CalendarDate {
  return source === 'booked' ? getBerlinDate(start) : getLocalDate(start);
}

export function describeStartTime({ source, start }: Appointment, formatter: Formatter): string {
  return source === 'booked'
    ? markGermanTime(formatter.formatTime(start, 'berlin'), new Date(start))
    : formatter.formatTime(start);
}

/** "Thu 14 Jan 2027, 09:30" */
export function describeStart(appointment: Appointment, formatter: Formatter): string {
  const date = formatter.formatDate(getAppointmentDate(appointment), 'weekdayFull');
  return `${date}, ${describeStartTime(appointment, formatter)}`;
}

export function describeReminder(minutesBefore: number | null, t: TFunction): string {
  if (minutesBefore === null) {
    return t('diary.reminder.off');
  }
  if (minutesBefore === 0 || minutesBefore % HOUR_MINUTES !== 0) {
    return t('diary.reminder.minutes', { count: minutesBefore });
  }
  return minutesBefore % DAY_MINUTES === 0
    ? t('diary.reminder.days', { count: minutesBefore / DAY_MINUTES })
    : t('diary.reminder.hours', { count: minutesBefore / HOUR_MINUTES });
}
