import moment from 'moment';
import { DAY_MS } from './durations';

/** A `YYYY-MM-DD` date. It belongs to no time zone, and string order is date order. */
export type CalendarDate = string;

/** An `HH:mm` wall-clock time. */
export type TimeOfDay = string;

/** Both dates are included. */
export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

export const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** Returns the date of `instant` in the device's time zone. */
export function getLocalDate(instant: Date | string): CalendarDate {
  return moment(instant).format(CALENDAR_DATE_FORMAT);
}

/** A time that a clock change skips moves an hour later; a repeated one is its first occurrence. */
export function getLocalInstant(date: CalendarDate, time: TimeOfDay): Date {
  return new Date(`${date}T${time}:00`);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function getAgeInYears(birthDate: CalendarDate, today: CalendarDate): number {
  return moment.utc(today).diff(moment.utc(birthDate), 'years');
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getWeekday(date: CalendarDate): number {
  return new Date(date).getUTCDay() || 7;
}

/** Parses a typed date, day first or ISO. A two-digit year is ambiguous and gives null. */
export function parseTypedDate(text: string): CalendarDate | null {
  const digitGroups = text.trim().replace(/[\s.,/-]+/g, '.');
  const formats = ['D.M.YYYY', 'DD.MM.YYYY', 'D.MM.YYYY', 'DD.M.YYYY', 'YYYY.MM.DD', 'DDMMYYYY'];
  const date = moment.utc(digitGroups, formats, true);
  return date.isValid() ? date.format(CALENDAR_DATE_FORMAT) : null;
}
