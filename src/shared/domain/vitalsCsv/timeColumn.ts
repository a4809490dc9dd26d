import type { Column } from './columns';
import { includesTime, isClockTime } from './parseTimestamp';
import { getDateCell, isAbsent, type TableRow } from './readTables';

const SAMPLE_ROW_COUNT = 100;
const DURATION_HEADER = /duration|dauer|length|elapsed|sleep|schlaf|pace/i;
/** A spreadsheet appends this to a date without a time. */
const MIDNIGHT_SUFFIX = /[\sT]0?0:00(:00)?$/;

function holdsClockTimes({ index, header, field }: Column, rows: TableRow[]): boolean {
  const texts = rows.map(({ cells }) => cells[index] ?? '').filter(text => !isAbsent(text));
  const isMostlyTimes = texts.filter(isClockTime).length > texts.length / 2;
  return field === undefined && !DURATION_HEADER.test(header) && isMostlyTimes;
}

/** Returns the only unrecognised column of clock times in a table that states no other time. */
function findTimeColumn(columns: Column[], rows: TableRow[]): Column | undefined {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const hasOtherTime =
    columns.some(({ field }) => field === 'time') ||
    sampleRows.some(row => includesTime(getDateCell(row).replace(MIDNIGHT_SUFFIX, '')));
  const candidates = columns.filter(column => holdsClockTimes(column, sampleRows));
  return !hasOtherTime && candidates.length === 1 ? candidates[0] : undefined;
}

/** Gives each table whose time column has an unknown header that column as its time. */
export function applyTimeColumns(rows: TableRow[]): TableRow[] {
  const rowsByTable = new Map<Column[], TableRow[]>();
  for (const row of rows) {
    const tableRows = rowsByTable.get(row.columns) ?? [];
    tableRows.push(row);
    rowsByTable.set(row.columns, tableRows);
  }
  return [...rowsByTable].flatMap(([headerColumns, tableRows]) => {
    const timeColumn = findTimeColumn(headerColumns, tableRows);
    if (!timeColumn) {
      return tableRows;
    }
    const columns = headerColumns.map((column): Column =>
      column === timeColumn ? { ...column, field: 'time' } : column,
    );
    return tableRows.map(row => ({ ...row, columns }));
  });
}
