import { expect } from '@playwright/test';
import { PROFILE_IDS } from '../../dev/sampleDiary/sampleContext';
import type { RecordInput } from '../../src/shared/domain/diary/collections';
import type { ScheduledNotification } from '../../src/services/device/Notifications';
import { openSection } from './diary';
import { START_TIME } from './environment';
import type { LaunchOptions, Phone } from './Phone';
import { savePractices } from './providers';

/** Opens the Diary tab with the sample family. The first of `practiceNames` is its prescriber. */
export async function openSampleDiary(
  phone: Phone,
  { practiceNames = [], ...options }: LaunchOptions & { practiceNames?: string[] } = {},
): Promise<void> {
  await phone.launchApp({ notificationPermission: 'granted', ...options });
  if (practiceNames.length > 0) {
    await savePractices(phone, practiceNames);
  }
  await phone.loadSampleData();
  await phone.openTab('Diary');
}

/** Returns a medication of Anna's that runs out on Thursday. */
export function createLowStockMedication(
  fields: Partial<RecordInput<'medications'>> = {},
): RecordInput<'medications'> {
  return {
    profileId: PROFILE_IDS.anna,
    name: 'Amlodipine',
    dose: '10 mg',
    doseTimes: ['21:00'],
    startDate: '2027-01-11',
    stock: { units: 3, countedAt: START_TIME },
    packSize: 50,
    ...fields,
  };
}

export function listReminders(phone: Phone): Promise<ScheduledNotification[]> {
  return phone.page.evaluate(() => window.preview.device.scheduledNotifications);
}

/** Taps the first scheduled notification of `kind`. */
export async function tapReminder(phone: Phone, kind: string): Promise<void> {
  const findReminder = async (): Promise<ScheduledNotification | undefined> =>
    (await listReminders(phone)).find(({ data }) => data.kind === kind);
  await expect.poll(findReminder).toBeDefined();
  await phone.page.evaluate(
    reminder => reminder && window.preview.device.openNotification(reminder),
    await findReminder(),
  );
}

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
    const instant = new Date(Date.parse(START_TIME) - (index + 1) * 3_600_000);
    return `${instant.toISOString()},${60 + (index % 25)}`;
  });
  return ['Date,Pulse', ...rows];
}
