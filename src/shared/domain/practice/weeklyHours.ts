import { z } from 'zod';
import type { OpeningHour } from '../../../services/api/generated/api.schemas';
import { WEEKDAYS, type TimeOfDay } from '../calendarDate';
import { compareText } from '../compareText';
import { createIssueParams } from '../validationMessage';

// A row never crosses midnight; it is what the server and the diary store.
// A range is what people read and edit: it crosses midnight if `closes` is before `opens`.
export type HourRange = OpeningHour;

export const START_OF_DAY = '00:00';
export const END_OF_DAY = '24:00';
export const MAX_RANGES_PER_DAY = 6;

export type RangeIssue = { type: 'empty' } | { type: 'overlap'; otherRange: HourRange };

function getNextWeekday(weekday: number): number {
  return (weekday % WEEKDAYS.length) + 1;
}

function compareRanges(first: HourRange, second: HourRange): number {
  return first.weekday - second.weekday || compareText(first.opens, second.opens);
}

/** In time order. */
export function listDayRanges(ranges: readonly HourRange[], weekday: number): HourRange[] {
  return ranges.filter(range => range.weekday === weekday).sort(compareRanges);
}

export function isOvernight(range: HourRange): boolean {
  return range.closes < range.opens;
}

export function formatRange({ opens, closes }: HourRange): string {
  return `${opens}–${closes}`;
}

/** A time picker has no 24:00, so a picked 00:00 means the end of the day. */
export function normalizeClosingTime(time: TimeOfDay): TimeOfDay {
  return time === START_OF_DAY ? END_OF_DAY : time;
}

function splitRange(range: HourRange): OpeningHour[] {
  if (!isOvernight(range)) {
    return [range];
  }
  return [
    { ...range, closes: END_OF_DAY },
    { weekday: getNextWeekday(range.weekday), opens: START_OF_DAY, closes: range.closes },
  ];
}

export function splitOvernightRanges(ranges: readonly HourRange[]): OpeningHour[] {
  return ranges.flatMap(splitRange).sort(compareRanges);
}

/** Rows that last 24 hours or more together stay apart, because no range can express them. */
export function joinOvernightRows(rows: readonly OpeningHour[]): HourRange[] {
  const findContinuation = (row: OpeningHour): OpeningHour | undefined =>
    rows.find(
      next =>
        row.closes === END_OF_DAY &&
        next.weekday === getNextWeekday(row.weekday) &&
        next.opens === START_OF_DAY &&
        next.closes < row.opens,
    );
  const continuations = new Set(rows.map(findContinuation));
  return rows
    .filter(row => !continuations.has(row))
    .map(row => ({ ...row, closes: (findContinuation(row) ?? row).closes }))
    .sort(compareRanges);
}

function hasOverlap(first: HourRange, second: HourRange): boolean {
  return splitRange(first).some(row =>
    splitRange(second).some(
      other =>
        row.weekday === other.weekday && row.opens < other.closes && other.opens < row.closes,
    ),
  );
}

/** `range` is an element of `ranges`. Of two overlapping ranges, the later element has the issue. */
export function findRangeIssue(ranges: readonly HourRange[], range: HourRange): RangeIssue | null {
  if (range.opens === range.closes) {
    return { type: 'empty' };
  }
  const otherRange = ranges.slice(0, ranges.indexOf(range)).find(other => hasOverlap(range, other));
  return otherRange ? { type: 'overlap', otherRange } : null;
}

/** Replaces the ranges of each of `targetWeekdays` with those of `sourceWeekday`. */
export function copyDayRanges(
  ranges: readonly HourRange[],
  sourceWeekday: number,
  targetWeekdays: readonly number[],
): HourRange[] {
  const sourceRanges = listDayRanges(ranges, sourceWeekday);
  return [
    ...ranges.filter(range => !targetWeekdays.includes(range.weekday)),
    ...targetWeekdays.flatMap(weekday => sourceRanges.map(range => ({ ...range, weekday }))),
  ];
}

const USUAL_TIMES = [
  { opens: '08:00', closes: '12:00' },
  { opens: '15:00', closes: '18:00' },
] as const;
const EVENING_TIMES = { opens: '19:00', closes: '21:00' };

/** Returns the initial times of a range that the user adds to `weekday`. */
export function suggestRange(ranges: readonly HourRange[], weekday: number): HourRange {
  const freeRange = USUAL_TIMES.map(times => ({ weekday, ...times })).find(
    candidate => !ranges.some(range => hasOverlap(range, candidate)),
  );
  return freeRange ?? { weekday, ...EVENING_TIMES };
}

/** Takes the editor's ranges and returns the rows to store. */
export const hourRangesSchema = z
  .array(z.object({ weekday: z.int(), opens: z.string(), closes: z.string() }))
  .refine(ranges => ranges.every(range => findRangeIssue(ranges, range) === null), {
    params: createIssueParams('providers.hoursEditor.invalid'),
  })
  .transform(splitOvernightRanges);

export interface DayGroup {
  weekdays: number[];
  ranges: HourRange[];
}

/** Returns the lines of the hours table. A closed weekend shares one line. */
export function groupWeeklyHours(rows: readonly OpeningHour[]): DayGroup[] {
  const ranges = joinOvernightRows(rows);
  const days = WEEKDAYS.map(weekday => ({
    weekdays: [weekday],
    ranges: listDayRanges(ranges, weekday),
  }));
  const weekend = WEEKDAYS.slice(5);
  const isWeekendClosed = !ranges.some(range => weekend.includes(range.weekday));
  return isWeekendClosed ? [...days.slice(0, 5), { weekdays: weekend, ranges: [] }] : days;
}
