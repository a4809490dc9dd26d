import { PROFILE_IDS } from '../../dev/sampleDiary/sampleContext';
import type { RecordInput } from '../../src/shared/domain/diary/collections';
import { FAMILY_DOCTOR } from './demoPractices';
import type { LaunchOptions, Phone } from './Phone';
import { savePractices } from './providers';

export async function openDiary(phone: Phone): Promise<void> {
  await phone.launchApp();
  await phone.openTab('Diary');
}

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

export async function openSection(phone: Phone, title: string): Promise<void> {
  await phone.pressButton(new RegExp(`^${title}`));
}

export function createBookedAppointment(
  fields: Partial<RecordInput<'appointments'>>,
): RecordInput<'appointments'> {
  return {
    profileId: PROFILE_IDS.anna,
    title: 'Online booking',
    start: '2027-01-19T09:00:00+01:00',
    minutes: 20,
    source: 'booked',
    providerName: FAMILY_DOCTOR,
    ...fields,
  };
}
