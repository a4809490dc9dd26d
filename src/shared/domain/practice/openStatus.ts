import type {
  FederalState,
  OpeningHour,
  OpenStatusResponse,
} from '../../../services/api/generated/api.schemas';
import { getBerlinDate, getBerlinInstant, toBerlinTime } from '../berlinTime';
import {
  addDays,
  getWeekday,
  type CalendarDate,
  type DateRange,
  type TimeOfDay,
} from '../calendarDate';
import { findPublicHoliday, type PublicHoliday } from './publicHolidays';
import { END_OF_DAY, listDayRanges, START_OF_DAY } from './weeklyHours';

// The server implements the same rules, and both run test-data/open-status-cases.json.

const CLOSING_LOOKAHEAD_DAYS = 7;
const OPENING_LOOKAHEAD_DAYS = 366;
const ABSENCE_NOTICE_DAYS = 30;

export interface AbsencePeriod extends DateRange {
  cover?: { name: string } | null;
  coverText?: string | null;
}

/** A practice, a covering practice and a manual provider all have this shape. */
export interface Schedule {
  hours: readonly OpeningHour[];
  state: FederalState | null;
  openOnPublicHolidays?: boolean;
  absences?: readonly AbsencePeriod[];
}

/** An open status without `closesAt` means open around the clock. */
export type OpenStatus = OpenStatusResponse;

export const UNKNOWN_STATUS: OpenStatus = {
  state: 'unknown',
  closesAt: null,
  opensAt: null,
  coverName: null,
};

export function findAbsence<Absence extends AbsencePeriod>(
  absences: readonly Absence[],
  date: CalendarDate,
): Absence | undefined {
  return absences.find(({ from, to }) => from <= date && date <= to);
}

/** Returns the absences that start after `today` and within the notice period. */
export function listAnnouncedAbsences<Absence extends AbsencePeriod>(
  absences: readonly Absence[],
  today: CalendarDate,
): Absence[] {
  const lastDate = addDays(today, ABSENCE_NOTICE_DAYS);
  return absences.filter(({ from }) => today < from && from <= lastDate);
}

export function getCoverName(absence: AbsencePeriod): string | null {
  return absence.cover?.name ?? (absence.coverText || null);
}

/** Returns the public holiday for which the provider is closed on `date`. */
export function findClosingHoliday(
  schedule: Schedule,
  date: CalendarDate,
): PublicHoliday | undefined {
  return schedule.openOnPublicHolidays ? undefined : findPublicHoliday(date, schedule.state);
}

/** Returns the closing holidays of the `dayCount` days after `today`. */
export function listClosingHolidays(
  schedule: Schedule,
  today: CalendarDate,
  dayCount: number,
): { date: CalendarDate; holiday: PublicHoliday }[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(today, index + 1)).flatMap(date => {
    const holiday = findClosingHoliday(schedule, date);
    return holiday ? [{ date, holiday }] : [];
  });
}

export function isDayOff(schedule: Schedule, date: CalendarDate): boolean {
  return Boolean(findAbsence(schedule.absences ?? [], date) ?? findClosingHoliday(schedule, date));
}

/** Returns the rows that apply on `date` in time order: none in an absence or on a holiday. */
export function listOpeningRows(schedule: Schedule, date: CalendarDate): OpeningHour[] {
  return isDayOff(schedule, date) ? [] : listDayRanges(schedule.hours, getWeekday(date));
}

function containsTime(row: OpeningHour, time: TimeOfDay): boolean {
  return row.opens <= time && time < row.closes;
}

function findClosingTime(schedule: Schedule, today: CalendarDate, time: TimeOfDay): string | null {
  for (let dayOffset = 0; dayOffset <= CLOSING_LOOKAHEAD_DAYS; dayOffset++) {
    const date = addDays(today, dayOffset);
    let closes = dayOffset === 0 ? time : START_OF_DAY;
    for (const row of listOpeningRows(schedule, date)) {
      closes = containsTime(row, closes) ? row.closes : closes;
    }
    if (closes !== END_OF_DAY) {
      return getBerlinInstant(date, closes).toISOString();
    }
  }
  return null;
}

function findOpeningTime(schedule: Schedule, today: CalendarDate, time: TimeOfDay): string | null {
  for (let dayOffset = 0; dayOffset <= OPENING_LOOKAHEAD_DAYS; dayOffset++) {
    const date = addDays(today, dayOffset);
    const row = listOpeningRows(schedule, date).find(({ opens }) => dayOffset > 0 || opens > time);
    if (row) {
      return getBerlinInstant(date, row.opens).toISOString();
    }
  }
  return null;
}

export function getOpenStatus(schedule: Schedule, now: Date): OpenStatus {
  const today = getBerlinDate(now);
  const time = toBerlinTime(now).format('HH:mm');
  if (listOpeningRows(schedule, today).some(row => containsTime(row, time))) {
    return { ...UNKNOWN_STATUS, state: 'open', closesAt: findClosingTime(schedule, today, time) };
  }

  const hasHours = schedule.hours.length > 0;
  const opensAt = hasHours ? findOpeningTime(schedule, today, time) : null;
  const absence = findAbsence(schedule.absences ?? [], today);
  if (absence) {
    return { state: 'absent', closesAt: null, opensAt, coverName: getCoverName(absence) };
  }
  if (!hasHours) {
    return UNKNOWN_STATUS;
  }
  const state = findClosingHoliday(schedule, today) ? 'publicHoliday' : 'closed';
  return { ...UNKNOWN_STATUS, state, opensAt };
}
