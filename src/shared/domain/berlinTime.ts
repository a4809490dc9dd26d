import type { Moment } from 'moment';
import moment from 'moment-timezone/moment-timezone';
import { CALENDAR_DATE_FORMAT, type CalendarDate, type TimeOfDay } from './calendarDate';
import packedZone from './generated/berlinTimeZone.json';

export const TIME_ZONE = 'Europe/Berlin';

// The package's full data is about 700 kB of bytecode, so only this zone is loaded.
moment.tz.add(packedZone);

export function toBerlinTime(instant: Date | string): Moment {
  return moment.tz(new Date(instant), TIME_ZONE);
}

export function getBerlinDate(instant: Date | string): CalendarDate {
  return toBerlinTime(instant).format(CALENDAR_DATE_FORMAT);
}

/** Returns the instant of a German wall-clock time. `time` may be `24:00`. */
export function getBerlinInstant(date: CalendarDate, time: TimeOfDay): Date {
  return moment.tz(`${date}T${time}`, TIME_ZONE).toDate();
}

export function isDeviceOnBerlinTime(now: Date): boolean {
  return toBerlinTime(now).utcOffset() === -now.getTimezoneOffset();
}
