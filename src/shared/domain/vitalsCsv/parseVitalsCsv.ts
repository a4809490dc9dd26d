import { createReadingInputSchema, type VitalReading } from '../diary/vitalReading';
import { mapInBatches } from '../mapInBatches';
import type { ValidationMessage } from '../validationMessage';
import { findCell, parseMeasurements, type Measurement } from './parseMeasurements';
import {
  includesTime,
  parseTimestamp,
  type DateOrder,
  type TimestampCandidates,
} from './parseTimestamp';
import { findDelimiter, readCsvRows } from './readCsvRows';
import {
  getDateCell,
  hasOtherDelimiter,
  listIgnoredHeaders,
  readTables,
  type TableRow,
} from './readTables';
import { isRejection, type RejectedRow, type Rejection } from './rejection';
import { applyTimeColumns } from './timeColumn';

export const MAX_CSV_MEGABYTES = 20;
export const MAX_CSV_BYTES = MAX_CSV_MEGABYTES * 1024 * 1024;

export type ImportedReading = Omit<VitalReading, 'id' | 'profileId'>;

export interface ParseOptions {
  now: Date;
  /** The user's answer to a `DateOrderQuestion`. */
  dateOrder?: DateOrder;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface ParsedVitals {
  status: 'parsed';
  readings: ImportedReading[];
  /** One entry per rejected value. The other values of the row are in `readings`. */
  rejectedRows: RejectedRow[];
  ignoredHeaders: string[];
  /** True if a reading is dated midnight because its row states no time. */
  hasReadingsWithoutTime: boolean;
}

export interface DateOrderQuestion extends Record<DateOrder, Date> {
  status: 'ambiguousDateOrder';
  line: number;
  value: string;
}

export type FileProblem = 'empty' | 'noHeader' | 'noReadings';
type ParseResult = ParsedVitals | DateOrderQuestion | { status: FileProblem };

interface DatedRow extends TimestampCandidates {
  row: TableRow;
}

type ReadingSchema = ReturnType<typeof createReadingInputSchema>;

const PHASE_COUNT = 3;

function parseRowTimestamp(row: TableRow): DatedRow {
  const date = getDateCell(row);
  const time = findCell(row, 'time')?.text ?? '';
  const isUtc = row.columns.some(
    column => column.isUtc && (column.field === 'date' || column.field === 'time'),
  );
  const timeZone = findCell(row, 'timeZone')?.text ?? (isUtc ? 'UTC' : '');
  return { row, ...parseTimestamp({ date, time: time === date ? '' : time, timeZone }) };
}

function hasTime(row: TableRow): boolean {
  const date = getDateCell(row);
  return includesTime(date) || (findCell(row, 'time')?.text ?? date) !== date;
}

/** A date such as 31/01/2026 is valid in one order only, which then holds for the whole file. */
function inferDateOrder(rows: DatedRow[]): DateOrder | undefined {
  const hasDayFirst = rows.some(({ dayFirst, monthFirst }) => dayFirst && !monthFirst);
  const hasMonthFirst = rows.some(({ dayFirst, monthFirst }) => monthFirst && !dayFirst);
  if (hasDayFirst === hasMonthFirst) {
    return undefined;
  }
  return hasDayFirst ? 'dayFirst' : 'monthFirst';
}

function findDateOrderQuestion(rows: DatedRow[]): DateOrderQuestion | undefined {
  for (const { row, dayFirst, monthFirst } of rows) {
    if (dayFirst && monthFirst && dayFirst.getTime() !== monthFirst.getTime()) {
      const value = getDateCell(row);
      return { status: 'ambiguousDateOrder', line: row.line, value, dayFirst, monthFirst };
    }
  }
  return undefined;
}

/** An unquoted decimal comma in a comma-separated file moves every later cell to the right. */
function hasShiftedCells({ cells, columns }: TableRow): boolean {
  const hasSplitDecimal = columns.some(
    ({ field, index }) =>
      (field === 'weight' || field === 'glucose' || field === 'temp') &&
      /^\d+,\d{1,2}$/.test(`${cells[index]},${cells[index + 1]}`),
  );
  const extraCells = cells.slice(columns.length);
  return extraCells.some(cell => cell !== '') || (extraCells.length > 0 && hasSplitDecimal);
}

function getTimestampText(row: TableRow): string {
  const texts = [getDateCell(row), findCell(row, 'time')?.text, findCell(row, 'timeZone')?.text];
  return [...new Set(texts)].filter(Boolean).join(' ');
}

function validateReading(
  { text, ...fields }: Measurement,
  takenAt: Date,
  row: TableRow,
  schema: ReadingSchema,
): ImportedReading | Rejection {
  const { data, error } = schema.safeParse({ ...fields, takenAt: takenAt.toISOString() });
  if (data) {
    return data;
  }
  const [issue] = error.issues;
  if (issue?.path[0] === 'takenAt') {
    return { reason: 'futureDate', value: getTimestampText(row) };
  }
  const rule = issue?.code === 'custom' ? (issue.params as ValidationMessage) : undefined;
  return { reason: 'outOfRange', value: text, rule };
}

function parseRow(
  row: TableRow,
  takenAt: Date | null,
  schema: ReadingSchema,
): (ImportedReading | Rejection)[] {
  if (row.hasMalformedQuotes) {
    return [{ reason: 'malformedQuotes', value: '' }];
  }
  if (hasOtherDelimiter(row)) {
    return [{ reason: 'otherDelimiter', value: '' }];
  }
  if (hasShiftedCells(row)) {
    return [{ reason: 'extraCells', value: '' }];
  }
  if (takenAt === null) {
    const reason = getDateCell(row) === '' ? 'missingDate' : 'invalidDate';
    return [{ reason, value: getTimestampText(row) }];
  }
  const results = parseMeasurements(row).map(result =>
    isRejection(result) ? result : validateReading(result, takenAt, row, schema),
  );
  const futureDate = results.find(result => isRejection(result) && result.reason === 'futureDate');
  return futureDate ? [futureDate] : results;
}

/** Yields to the event loop between batches, so that the interface stays responsive. */
export async function parseVitalsCsv(text: string, options: ParseOptions): Promise<ParseResult> {
  const reportProgress = (phaseIndex: number) => (doneCount: number, totalCount: number) =>
    options.onProgress?.((phaseIndex + doneCount / totalCount) / PHASE_COUNT);

  const delimiter = findDelimiter(text);
  if (delimiter === undefined) {
    return { status: /\S/.test(text) ? 'noHeader' : 'empty' };
  }
  const csvRows = await readCsvRows(text, delimiter, reportProgress(0));
  const rows = applyTimeColumns(await readTables(csvRows));
  if (rows.length === 0) {
    return { status: 'noReadings' };
  }

  const datedRows = await mapInBatches(rows, parseRowTimestamp, reportProgress(1));
  const dateOrder = options.dateOrder ?? inferDateOrder(datedRows);
  const question = dateOrder ? undefined : findDateOrderQuestion(datedRows);
  if (question) {
    return question;
  }

  const schema = createReadingInputSchema(options.now);
  const parsed: ParsedVitals = {
    status: 'parsed',
    readings: [],
    rejectedRows: [],
    ignoredHeaders: listIgnoredHeaders(rows),
    hasReadingsWithoutTime: false,
  };
  const collectResults = (datedRow: DatedRow): void => {
    const { row, dayFirst, monthFirst } = datedRow;
    const takenAt = datedRow[dateOrder ?? 'dayFirst'] ?? dayFirst ?? monthFirst;
    for (const result of parseRow(row, takenAt, schema)) {
      if (isRejection(result)) {
        parsed.rejectedRows.push({ ...result, line: row.line });
      } else {
        parsed.readings.push(result);
        parsed.hasReadingsWithoutTime ||= !hasTime(row);
      }
    }
  };
  await mapInBatches(datedRows, collectResults, reportProgress(2));
  return parsed;
}
