import { mapInBatches } from '../mapInBatches';
import { foldUnit, isKnownUnit, isValueColumn, recognizeHeader, type Column } from './columns';
import type { CsvRow } from './readCsvRows';

export interface TableRow extends CsvRow {
  /** The columns of the nearest header above the row. */
  columns: Column[];
}

const ABSENT_VALUE = /^(|[-–—/]+|null|nil|none|nan|n\/?a|k\.? ?a\.?|0([.,]0+)?)$/i;

/** Apps write a placeholder or 0 for a value that was not measured. */
export function isAbsent(cell: string): boolean {
  return ABSENT_VALUE.test(cell);
}

function findDateColumn(columns: Column[]): Column | undefined {
  return (
    columns.find(({ field }) => field === 'date') ?? columns.find(({ field }) => field === 'time')
  );
}

export function getDateCell({ cells, columns }: TableRow): string {
  return cells[findDateColumn(columns)?.index ?? -1] ?? '';
}

/** True for a row of numbers that the file's delimiter did not split. */
export function hasOtherDelimiter({ cells, columns }: TableRow): boolean {
  return (
    cells.length === 1 && columns.some(isValueColumn) && /\d"?[;,|\t]"?\d/.test(cells[0] ?? '')
  );
}

function applyUnitRow(columns: Column[], cells: string[]): Column[] {
  return columns.map(column => ({
    ...column,
    unit: column.unit || foldUnit(cells[column.index] ?? ''),
  }));
}

/** Pairs each row that has a value with its header, and drops titles, preambles and blank rows. */
export async function readTables(csvRows: CsvRow[]): Promise<TableRow[]> {
  const rows: TableRow[] = [];
  let columns: Column[] = [];

  await mapInBatches(csvRows, csvRow => {
    const { cells, hasMalformedQuotes } = csvRow;
    const row = { ...csvRow, columns };
    const hasDate = /\d.*\d/.test(getDateCell(row));
    const header = hasDate ? null : recognizeHeader(cells);
    if (hasMalformedQuotes || hasOtherDelimiter(row)) {
      rows.push(row);
    } else if (header) {
      columns = header;
    } else if (!hasDate && !cells.some(cell => /^\d/.test(cell))) {
      columns = cells.some(isKnownUnit) ? applyUnitRow(columns, cells) : columns;
    } else if (
      columns.some(column => isValueColumn(column) && !isAbsent(cells[column.index] ?? ''))
    ) {
      rows.push(row);
    }
  });
  return rows;
}

export function listIgnoredHeaders(rows: TableRow[]): string[] {
  const columns = [...new Set(rows.map(row => row.columns))]
    .filter(table => table.some(isValueColumn))
    .flat();
  const ignoredColumns = columns.filter(({ field, header }) => !field && header !== '');
  return [...new Set(ignoredColumns.map(column => column.header))];
}
