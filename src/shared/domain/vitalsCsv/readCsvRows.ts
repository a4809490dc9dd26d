import Papa, { type ParseResult, type Parser } from 'papaparse';
import type { ProgressListener } from '../mapInBatches';
import { isValueColumn, recognizeHeader } from './columns';

export interface CsvRow {
  /** The 1-based line on which the row starts. */
  line: number;
  cells: string[];
  hasMalformedQuotes: boolean;
}

const DELIMITERS = [';', '\t', ',', '|'];
const HEADER_SEARCH_LENGTH = 50_000;
const CHUNK_LENGTH = 100_000;

/** A preamble defeats guessing by frequency, so the delimiter is the one that yields a header. */
export function findDelimiter(text: string): string | undefined {
  const lines = text.slice(0, HEADER_SEARCH_LENGTH).split(/[\r\n]+/);
  for (const line of lines) {
    const delimiter = DELIMITERS.find(
      candidate =>
        line.includes(candidate) &&
        recognizeHeader(line.replace(/"/g, '').split(candidate).map(cleanCell))?.some(
          isValueColumn,
        ),
    );
    if (delimiter !== undefined) {
      return delimiter;
    }
  }
  return undefined;
}

function cleanCell(cell: string): string {
  // NFKC turns no-break spaces and full-width digits into ASCII; it is too slow for every cell.
  return (/[^ -~]/.test(cell) ? cell.normalize('NFKC') : cell).trim();
}

function countLineBreaks(cells: string[]): number {
  return cells.reduce((count, cell) => count + cell.split('\n').length - 1, 0);
}

export function readCsvRows(
  text: string,
  delimiter: string,
  onProgress: ProgressListener,
): Promise<CsvRow[]> {
  // Papa Parse takes one kind of line end, and a quote only directly after the delimiter.
  const input = text
    .replace(/\r\n?/g, '\n')
    .replace(new RegExp(`[${delimiter}] +"`, 'g'), `${delimiter}"`);
  const rows: CsvRow[] = [];
  let line = 1;

  return new Promise(resolve => {
    const readChunk = ({ data, errors, meta }: ParseResult<string[]>, parser: Parser): void => {
      const malformedRowIndexes = new Set(errors.map(error => error.row));
      data.forEach((cells, index) => {
        const hasMalformedQuotes = malformedRowIndexes.has(index);
        rows.push({ line, cells: cells.map(cleanCell), hasMalformedQuotes });
        line += 1 + countLineBreaks(cells);
      });
      parser.pause();
      onProgress(meta.cursor, input.length);
      setTimeout(() => parser.resume(), 0);
    };
    // The typings offer `chunk` for files only, but strings are streamed in the same way.
    const config = {
      delimiter,
      newline: '\n' as const,
      chunkSize: CHUNK_LENGTH,
      chunk: readChunk,
      complete: () => resolve(rows),
    };
    Papa.parse<string[]>(input, config);
  });
}
