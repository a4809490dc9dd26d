import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { i18n } from '../src/locales/i18n';
import {
  MAX_CSV_BYTES,
  MAX_CSV_MEGABYTES,
  parseVitalsCsv,
} from '../src/shared/domain/vitalsCsv/parseVitalsCsv';
import { describeRejection } from '../src/shared/domain/vitalsCsv/rejection';

const USAGE = 'Usage: npm run -s dev:parse-vitals -- FILE [--date-order dayFirst|monthFirst]';
const t = i18n.getFixedT('en');

async function printVitals(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'date-order': { type: 'string' } },
  });
  const [path] = positionals;
  const dateOrder = z.enum(['dayFirst', 'monthFirst']).optional().safeParse(values['date-order']);
  if (path === undefined || !dateOrder.success) {
    throw new Error(USAGE);
  }
  if ((await stat(path)).size > MAX_CSV_BYTES) {
    throw new Error(t('daily.import.errors.tooLarge', { megabytes: MAX_CSV_MEGABYTES }));
  }

  const text = await readFile(path, 'utf8');
  const result = await parseVitalsCsv(text, { now: new Date(), dateOrder: dateOrder.data });
  if (result.status === 'ambiguousDateOrder') {
    throw new Error(
      `Line ${result.line}: the date order of "${result.value}" is ambiguous. Pass --date-order dayFirst or --date-order monthFirst.`,
    );
  }
  if (result.status !== 'parsed') {
    throw new Error(t(`daily.import.errors.${result.status}`));
  }
  const readings = result.readings.map(({ type, value1, value2, unit, takenAt }) => ({
    type,
    value1,
    value2: value2 ?? undefined,
    unit,
    takenAt,
  }));
  const rejectedRows = result.rejectedRows.map(row => ({
    line: row.line,
    reason: describeRejection(row, t),
  }));
  console.log(JSON.stringify({ readings, rejectedRows }, null, 2));
}

printVitals().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
