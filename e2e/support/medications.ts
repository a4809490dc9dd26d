import { expect } from '@playwright/test';
import { PROFILE_IDS } from '../../dev/sampleDiary/sampleContext';
import type { RecordInput } from '../../src/shared/domain/diary/collections';
import type { ScheduledNotification } from '../../src/services/device/Notifications';
import { START_TIME } from './environment';
import type { Phone } from './Phone';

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
