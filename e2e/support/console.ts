import type { PracticeProfile } from '../../src/services/api/generated/api.schemas';
import {
  createAccount,
  createStaffedPractice,
  signIn,
  type StaffedPractice,
  type TestAccount,
} from './accounts';
import { fillFields } from './forms';
import type { LaunchOptions, Phone } from './Phone';
import { openPractice } from './providers';

/** Launches the app as `account` and opens the console's home from the More tab. */
export async function openConsole(
  phone: Phone,
  account: TestAccount,
  options?: LaunchOptions,
): Promise<void> {
  await phone.launchApp(options);
  await phone.openTab('More');
  await signIn(phone, account);
  await phone.pressButton('Practice console');
  await phone.getButton('Preview as a patient').waitFor();
}

/** Creates a practice and opens the screen behind `menuTitle` in its console. */
export async function openConsoleScreen(
  phone: Phone,
  menuTitle: string | RegExp,
): Promise<StaffedPractice> {
  const practice = await createStaffedPractice();
  await openConsole(phone, practice.staff);
  await phone.pressButton(menuTitle);
  return practice;
}

/** Opens the console of `practice` on `staffPhone` and its detail screen on `patientPhone`. */
export async function openConsoleAndDetail(
  staffPhone: Phone,
  patientPhone: Phone,
  practice: StaffedPractice,
): Promise<void> {
  await openConsole(staffPhone, practice.staff);
  await patientPhone.launchApp();
  await openPractice(patientPhone, practice.name);
}

export async function fillDates(phone: Phone, from: string, to: string): Promise<void> {
  await fillFields(phone, { 'First day': from, 'Last day': to });
}

export async function chooseCover(phone: Phone, name: string): Promise<void> {
  await phone.pressButton('Choose from the directory');
  await phone.page.getByRole('searchbox').fill(name);
  await phone.page.getByRole('dialog').getByText(name).click();
}

/** Counts every tap on the phone from now on. */
export async function countTaps(phone: Phone): Promise<() => Promise<number>> {
  const counter = await phone.page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('pointerdown', () => state.tapCount++, { capture: true });
    return state;
  });
  return () => counter.evaluate(state => state.tapCount);
}

export async function addColleague(
  { id, staff }: StaffedPractice,
  email?: string,
): Promise<TestAccount> {
  const colleague = await createAccount(email);
  const invitation = await staff.callApi<{ id: string }>(
    'POST',
    `/practices/${id}/staff/invitations`,
    {
      email: colleague.user.email,
    },
  );
  return {
    ...colleague,
    user: await colleague.callApi('POST', `/me/invitations/${invitation.id}/accept`),
  };
}

export function readProfile({ id, staff }: StaffedPractice): Promise<PracticeProfile> {
  return staff.callApi('GET', `/practices/${id}/profile`);
}

/** Saves an edit of the profile from another device. */
export async function editProfile(
  practice: StaffedPractice,
  fields: Partial<PracticeProfile>,
): Promise<void> {
  const profile = await readProfile(practice);
  const body = { ...profile, ...fields, version: profile.profileVersion };
  await practice.staff.callApi('PUT', `/practices/${practice.id}`, body);
}

/** Saves an edit of the hours from another device. */
export async function editHours(
  practice: StaffedPractice,
  hours: PracticeProfile['hours'],
): Promise<void> {
  const { hoursVersion: version, openOnPublicHolidays } = await readProfile(practice);
  const body = { version, hours, openOnPublicHolidays };
  await practice.staff.callApi('PUT', `/practices/${practice.id}/hours`, body);
}
