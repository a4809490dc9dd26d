import moment from 'moment';
import Papa from 'papaparse';
import type { Language } from '../../../locales/i18n';
import { compareText } from '../compareText';
import type { VitalUnit } from '../diary/vitalReading';
import { mapInBatches } from '../mapInBatches';
import type { ImportedReading } from './parseVitalsCsv';

// Excel takes the delimiter and the decimal mark from the computer's region, not from the file.
const DIALECTS = {
  de: {
    delimiter: ';',
    decimalMark: ',',
    timeHeaders: ['Datum', 'Uhrzeit', 'Zeitzone'],
    valueHeaders: [
      'Systolisch (mmHg)',
      'Diastolisch (mmHg)',
      'Puls (1/min)',
      'Gewicht (kg)',
      'Blutzucker (mg/dL)',
      'Blutzucker (mmol/L)',
      'Temperatur (°C)',
    ],
  },
  en: {
    delimiter: ',',
    decimalMark: '.',
    timeHeaders: ['Date', 'Time', 'Time zone'],
    valueHeaders: [
      'Systolic (mmHg)',
      'Diastolic (mmHg)',
      'Pulse (bpm)',
      'Weight (kg)',
      'Glucose (mg/dL)',
      'Glucose (mmol/L)',
      'Temperature (°C)',
    ],
  },
};

// Without a byte order mark Excel does not read the file as UTF-8.
const BYTE_ORDER_MARK = '\ufeff';

function groupIntoRows(readings: readonly ImportedReading[]): ImportedReading[][] {
  const sorted = [...readings].sort((first, second) => compareText(first.takenAt, second.takenAt));
  const rows: ImportedReading[][] = [];
  for (const reading of sorted) {
    const row = rows.at(-1);
    if (row?.every(other => other.takenAt === reading.takenAt && other.type !== reading.type)) {
      row.push(reading);
    } else {
      rows.push([reading]);
    }
  }
  return rows;
}

function formatRow(readings: ImportedReading[], decimalMark: string): string[] {
  const findReading = (unit: VitalUnit): ImportedReading | undefined =>
    readings.find(reading => reading.unit === unit);
  const values = [
    findReading('mmHg')?.value1,
    findReading('mmHg')?.value2,
    ...(['bpm', 'kg', 'mg/dL', 'mmol/L', '°C'] as const).map(unit => findReading(unit)?.value1),
  ];
  // The prefix keeps a spreadsheet from reading "+01:00" as a formula.
  const timestamp = moment(new Date(readings[0]?.takenAt ?? 0)).format(
    'YYYY-MM-DD HH:mm:ss [UTC]Z',
  );
  return [
    ...timestamp.split(' '),
    ...values.map(value => String(value ?? '').replace('.', decimalMark)),
  ];
}

/** Readings of the same instant share a row. No cell holds text that a user typed. */
export async function createVitalsCsv(
  readings: readonly ImportedReading[],
  language: Language,
): Promise<string> {
  const { delimiter, decimalMark, timeHeaders, valueHeaders } = DIALECTS[language];
  const rows = await mapInBatches(groupIntoRows(readings), row => formatRow(row, decimalMark));
  const table = [[...timeHeaders, ...valueHeaders], ...rows];
  return `${BYTE_ORDER_MARK}${Papa.unparse(table, { delimiter })}\r\n`;
}
