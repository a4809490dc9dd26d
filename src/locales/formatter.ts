import moment, { type Moment } from 'moment';
import 'moment/locale/de';
import { toBerlinTime } from '../shared/domain/berlinTime';
import {
  CALENDAR_DATE_FORMAT,
  countDaysBetween,
  type CalendarDate,
} from '../shared/domain/calendarDate';
import { i18n, type Language } from './i18n';

// Importing a locale makes it moment's global default.
moment.locale('en');

const DATE_PATTERNS = {
  full: { de: 'D. MMM YYYY', en: 'D MMM YYYY' },
  dayMonth: { de: 'D. MMM', en: 'D MMM' },
  weekdayDayMonth: { de: 'ddd D. MMM', en: 'ddd D MMM' },
  weekdayFull: { de: 'ddd D. MMM YYYY', en: 'ddd D MMM YYYY' },
  weekday: { de: 'dd', en: 'ddd' },
  month: { de: 'MMMM', en: 'MMMM' },
  monthYear: { de: 'MMMM YYYY', en: 'MMMM YYYY' },
  shortMonthYear: { de: 'MMM YYYY', en: 'MMM YYYY' },
  numeric: { de: 'DD.MM.YYYY', en: 'DD.MM.YYYY' },
};

export type DateStyle = keyof typeof DATE_PATTERNS;
/** Diary times are shown in the device's zone and practice times in German time. */
export type DisplayZone = 'device' | 'berlin';
type Instant = Date | string;

export interface Formatter {
  language: Language;
  /** "12 Mar 1984" */
  formatDate(date: CalendarDate, style?: DateStyle): string;
  /** "today", "tomorrow", "yesterday", "Thu 14 Jan", or with the year if it differs. */
  formatRelativeDate(date: CalendarDate, today: CalendarDate): string;
  /** "09:30" */
  formatTime(instant: Instant, zone?: DisplayZone): string;
  /** "today, 09:30" or "Thu 14 Jan, 09:30" */
  formatDateTime(instant: Instant, now: Date, zone?: DisplayZone): string;
  /** `weekday` is 1 for Monday to 7 for Sunday. */
  formatWeekday(weekday: number, width?: 'long' | 'short'): string;
  /** Has no grouping separator, so the result can be edited in a number field. */
  formatNumber(value: number, maximumFractionDigits?: number): string;
}

function convertToZone(instant: Instant, zone: DisplayZone): Moment {
  return zone === 'berlin' ? toBerlinTime(instant) : moment(instant);
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function createFormatter(language: Language): Formatter {
  const t = i18n.getFixedT(language);
  const relativeDayNames = new Map([
    [-1, t('common.date.yesterday')],
    [0, t('common.date.today')],
    [1, t('common.date.tomorrow')],
  ]);

  const formatDate: Formatter['formatDate'] = (date, style = 'full') =>
    moment.utc(date).locale(language).format(DATE_PATTERNS[style][language]);

  const formatRelativeDate: Formatter['formatRelativeDate'] = (date, today) => {
    const isSameYear = date.slice(0, 4) === today.slice(0, 4);
    return (
      relativeDayNames.get(countDaysBetween(today, date)) ??
      formatDate(date, isSameYear ? 'weekdayDayMonth' : 'full')
    );
  };

  const formatTime: Formatter['formatTime'] = (instant, zone = 'device') =>
    convertToZone(instant, zone).format('HH:mm');

  return {
    language,
    formatDate,
    formatRelativeDate,
    formatTime,
    formatDateTime: (instant, now, zone = 'device') => {
      const date = convertToZone(instant, zone).format(CALENDAR_DATE_FORMAT);
      const today = convertToZone(now, zone).format(CALENDAR_DATE_FORMAT);
      return `${formatRelativeDate(date, today)}, ${formatTime(instant, zone)}`;
    },
    formatWeekday: (weekday, width = 'long') =>
      moment
        .utc(0)
        .isoWeekday(weekday)
        .locale(language)
        .format(width === 'long' ? 'dddd' : DATE_PATTERNS.weekday[language]),
    formatNumber: (value, maximumFractionDigits = 2) => {
      const text = String(Number(value.toFixed(maximumFractionDigits)));
      return language === 'de' ? text.replace('.', ',') : text;
    },
  };
}
