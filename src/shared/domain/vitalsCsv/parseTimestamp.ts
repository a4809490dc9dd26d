import { getBerlinInstant, TIME_ZONE } from '../berlinTime';
import { foldText } from './columns';

export type DateOrder = 'dayFirst' | 'monthFirst';

interface TimestampCells {
  date: string;
  time: string;
  timeZone: string;
}

/** Both are the same instant unless the date can be read in two ways, as 03/04/2026 can. */
export type TimestampCandidates = Record<DateOrder, Date | null>;

type DateParts = [year: number, month: number, day: number];

interface Time {
  seconds: number;
  utcOffsetMinutes?: number;
  isBerlinTime?: boolean;
}

const DAY_SECONDS = 24 * 60 * 60;
const SPREADSHEET_UNIX_EPOCH_SERIAL = 25_569;
const MINIMUM_YEAR = 1900;
const MONTH_NAMES = [
  /^(jan|januar|january|janner)$/,
  /^(feb|februar|february)$/,
  /^(mar|march|marz|maerz|mrz)$/,
  /^(apr|april)$/,
  /^(may|mai)$/,
  /^(jun|june|juni)$/,
  /^(jul|july|juli)$/,
  /^(aug|august)$/,
  /^(sep|sept|september)$/,
  /^(o[ck]t|o[ck]tober)$/,
  /^(nov|november)$/,
  /^(de[cz]|de[cz]ember)$/,
];
const TIME_START = /(?:^|[\sT,])(?=\d{1,2}:\d{2})/;
const TIME =
  /^(\d{1,2})[:.](\d{2})(?:[:.](\d{2})(?:[.,]\d+)?)? ?(?:([ap])\.? ?m\.?|uhr|h)? ?(.*)$/i;
const UTC_OFFSET = /^(?:z|utc|gmt|(?:utc|gmt)? ?([+-])(\d{1,2})(?::?(\d{2}))?)$/i;
const ZONE_ABBREVIATION_OFFSETS = new Map([
  ['CET', 60],
  ['MEZ', 60],
  ['CEST', 120],
  ['MESZ', 120],
]);

function parseUtcOffset(text: string): number | undefined {
  const match = UTC_OFFSET.exec(text);
  if (!match) {
    return ZONE_ABBREVIATION_OFFSETS.get(text);
  }
  const [, sign, hours = 0, minutes = 0] = match;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

function parseTime(text: string): Time | null {
  const match = TIME.exec(text);
  if (!match) {
    return null;
  }
  const [, hourText, minutes, seconds = 0, meridiem, zone = ''] = match;
  const utcOffsetMinutes = parseUtcOffset(zone);
  const isInRange =
    Number(hourText) <= (meridiem ? 12 : 23) && Number(minutes) < 60 && Number(seconds) < 60;
  if (!isInRange || (zone !== '' && utcOffsetMinutes === undefined)) {
    return null;
  }
  const afternoonHours = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  const hours = meridiem ? (Number(hourText) % 12) + afternoonHours : Number(hourText);
  return { seconds: hours * 3600 + Number(minutes) * 60 + Number(seconds), utcOffsetMinutes };
}

function expandYear(text: string): number {
  return Number(text) + (text.length === 2 ? 2000 : 0);
}

function parseMonthNameDate(text: string): DateParts | null {
  const words = foldText(text).match(/[a-z]+/g) ?? [];
  const month = MONTH_NAMES.findIndex(name => words.some(word => name.test(word))) + 1;
  const [first, second, ...others] = text.match(/\d+/g) ?? [];
  if (month === 0 || first === undefined || second === undefined || others.length > 0) {
    return null;
  }
  return first.length === 4
    ? [Number(first), month, Number(second)]
    : [expandYear(second), month, Number(first)];
}

/** Returns one reading of `text`, or the day-first and the month-first one. */
function listDateParts(text: string): DateParts[] {
  const numericText = text.replace(/^[a-z]+\.?,? /i, '');
  const yearFirst = /^(\d{4})(?:[-/.](\d{1,2})[-/.](\d{1,2})|(\d{2})(\d{2}))$/.exec(numericText);
  if (yearFirst) {
    const [, year, month, day, compactMonth, compactDay] = yearFirst;
    return [[Number(year), Number(month ?? compactMonth), Number(day ?? compactDay)]];
  }
  const yearLast = /^(\d{1,2})([-/.]) ?(\d{1,2})\2 ?(\d{4}|\d{2})$/.exec(numericText);
  if (yearLast) {
    const [, first, separator, second, year = ''] = yearLast;
    const dayFirst: DateParts = [expandYear(year), Number(second), Number(first)];
    const monthFirst: DateParts = [expandYear(year), Number(first), Number(second)];
    if (separator === '.') {
      return [dayFirst];
    }
    // 26-03-04 could also have the year first.
    return separator === '-' && year.length === 2 ? [] : [dayFirst, monthFirst];
  }
  const parts = parseMonthNameDate(text);
  return parts ? [parts] : [];
}

function createInstant([year, month, day]: DateParts, time: Time): Date | null {
  const utcMidnight = new Date(Date.UTC(year, month - 1, day));
  if (year < MINIMUM_YEAR || utcMidnight.getUTCMonth() !== month - 1) {
    return null;
  }
  if (time.utcOffsetMinutes !== undefined) {
    return new Date(utcMidnight.getTime() + (time.seconds - time.utcOffsetMinutes * 60) * 1000);
  }
  if (time.isBerlinTime) {
    const wallClockTime = new Date(utcMidnight.getTime() + time.seconds * 1000).toISOString();
    return getBerlinInstant(wallClockTime.slice(0, 10), wallClockTime.slice(11, 19));
  }
  return new Date(year, month - 1, day, 0, 0, time.seconds);
}

function splitDateAndTime(text: string): [date: string, time: string] {
  const index = text.search(TIME_START);
  if (index < 0) {
    return [text, ''];
  }
  const date = text.slice(0, index).replace(/(?:[\s,-]|\bat|\bum)+$/, '');
  return [date, text.slice(index).replace(/^[\sT,]/, '')];
}

/** `19.05` is not accepted here, because it may be a decimal number. */
export function isClockTime(text: string): boolean {
  return /:|uhr/i.test(text) && parseTime(text) !== null;
}

/** True if the date cell `text` states a time of day, as a Unix time and a serial's fraction do. */
export function includesTime(text: string): boolean {
  return TIME_START.test(text) || /^(\d{10}|\d{5}[.,]\d)/.test(text);
}

/** Spreadsheets store a date as a day count and a time as a fraction of a day. */
function convertSpreadsheetSerial(cells: TimestampCells): TimestampCells {
  const hasTimeFraction = /^0([.,]\d+)?$/.test(cells.time);
  const dayCount = [cells.date, hasTimeFraction ? cells.time : '0'].reduce(
    (sum, text) => sum + Number(text.replace(',', '.')),
    -SPREADSHEET_UNIX_EPOCH_SERIAL,
  );
  const date = new Date(Math.round(dayCount * DAY_SECONDS) * 1000).toISOString().slice(0, 19);
  return { ...cells, date, time: hasTimeFraction ? '' : cells.time };
}

/** A timestamp without a UTC offset is local time, and one without a time is midnight. */
export function parseTimestamp(cells: TimestampCells): TimestampCandidates {
  if (/^(\d{10}(\.\d+)?|\d{13})$/.test(cells.date)) {
    const isMilliseconds = /^\d{13}$/.test(cells.date);
    const instant = new Date(Number(cells.date) * (isMilliseconds ? 1 : 1000));
    return { dayFirst: instant, monthFirst: instant };
  }
  if (/^\d{5}([.,]\d+)?$/.test(cells.date)) {
    return parseTimestamp(convertSpreadsheetSerial(cells));
  }
  const [dateText, embeddedTime] = splitDateAndTime(cells.date);
  const time = parseTime(splitDateAndTime(cells.time)[1] || cells.time || embeddedTime || '0:00');
  if (!time) {
    return { dayFirst: null, monthFirst: null };
  }
  time.utcOffsetMinutes ??= parseUtcOffset(cells.timeZone);
  time.isBerlinTime = cells.timeZone === TIME_ZONE;
  // The app has the rules of no other named zone, and local time would be a guess.
  if (time.utcOffsetMinutes === undefined && cells.timeZone !== '' && !time.isBerlinTime) {
    return { dayFirst: null, monthFirst: null };
  }
  const instants = listDateParts(dateText).map(parts => createInstant(parts, time));
  return { dayFirst: instants[0] ?? null, monthFirst: instants.at(-1) ?? null };
}
