import type { RecordInput } from '../../src/shared/domain/diary/collections';
import { openSection } from './diary';
import { START_TIME } from './environment';
import type { Phone } from './Phone';

const HOUR_MS = 3_600_000;

/** Starts on the Diary tab. */
export async function openVitalsTransfer(phone: Phone): Promise<void> {
  await openSection(phone, 'Vitals');
  await phone.pressButton('Import and export');
}

/** Works on the transfer screen and after a file that gave nothing to import. */
export async function pickCsv(phone: Phone, lines: string[]): Promise<void> {
  await phone.pickFile(/^Choose (CSV|another) file/, 'readings.csv', lines.join('\r\n'));
}

/** Returns a header and one pulse reading per hour. */
export function createPulseLines(rowCount: number): string[] {
  const rows = Array.from({ length: rowCount }, (_, index) => {
    const instant = new Date(Date.parse(START_TIME) - (index + 1) * HOUR_MS);
    return `${instant.toISOString()},${60 + (index % 25)}`;
  });
  return ['Date,Pulse', ...rows];
}

/** Returns four blood pressure readings a day, with a seasonal drift, up to `START_TIME`. */
export function createPressureHistory(profileId: string, count: number): RecordInput<'readings'>[] {
  return Array.from({ length: count }, (_, index) => {
    const drift = 7 * Math.sin(index / 232) + index / 1500;
    const noise = 6 * Math.sin(index * 2.3) + 5 * Math.sin(index * 0.37) * Math.sin(index * 0.011);
    return {
      profileId,
      type: 'bp',
      unit: 'mmHg',
      value1: Math.round(128 + drift + noise),
      value2: Math.round(79 + (drift + noise) / 2),
      takenAt: new Date(Date.parse(START_TIME) - (6 * index + 1) * HOUR_MS).toISOString(),
    };
  });
}
