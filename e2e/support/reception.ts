import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type {
  AbsenceInput,
  BookingPage,
  BookingResponse,
  FormPage,
  RequestCreate,
  RequestResponse,
  SlotPage,
} from '../../src/services/api/generated/api.schemas';
import type { LocalNotification } from '../../src/services/device/Notifications';
import { signIn, type StaffedPractice, type TestAccount } from './accounts';
import type { TestPractice } from './operator';
import type { LaunchOptions, Phone } from './Phone';
import { openPractice } from './providers';

export const SAMPLE_PDF = readFileSync('server/dev/forms/flu-vaccination.pdf');

/** `starts` are instants such as `2027-01-14T09:30+01:00`. */
export async function createSlots(
  { id, staff }: StaffedPractice,
  starts: string[],
  label = '',
): Promise<void> {
  const slots = starts.map(start => ({ start, minutes: 15, label }));
  await staff.callApi('POST', `/practices/${id}/slots`, { slots });
}

export async function createAbsence(
  { id, staff }: StaffedPractice,
  from: string,
  to: string,
  fields: Partial<AbsenceInput> = {},
): Promise<void> {
  await staff.callApi('POST', `/practices/${id}/absences`, {
    from,
    to,
    reason: 'holiday',
    ...fields,
  });
}

export async function publishNews({ id, staff }: StaffedPractice, title: string): Promise<void> {
  await staff.callApi('POST', `/practices/${id}/news`, { title, body: 'Ask at the front desk.' });
}

export async function uploadForm(
  { id, staff }: StaffedPractice,
  title: string,
  description = '',
): Promise<void> {
  const body = new FormData();
  body.set('title', title);
  body.set('description', description);
  body.set('file', new Blob([SAMPLE_PDF]), 'form.pdf');
  await staff.callApi('POST', `/practices/${id}/forms`, body);
}

export async function listForms({ id, staff }: StaffedPractice): Promise<FormPage['items']> {
  return (await staff.callApi<FormPage>('GET', `/practices/${id}/forms`)).items;
}

export function sendRequest(
  patient: TestAccount,
  practice: TestPractice,
  fields: Partial<RequestCreate> = {},
): Promise<RequestResponse> {
  return patient.callApi('POST', '/requests', {
    id: randomUUID(),
    practiceId: practice.id,
    type: 'prescription',
    text: 'My pack runs out on Friday.',
    medicationName: 'Ramipril 5 mg',
    patientName: 'Anna Weber',
    ...fields,
  });
}

export async function bookFirstSlot(
  patient: TestAccount,
  practice: TestPractice,
  patientName = 'Anna Weber',
): Promise<BookingResponse> {
  const { items } = await patient.callApi<SlotPage>('GET', `/practices/${practice.id}/slots`);
  return patient.callApi('POST', `/slots/${items[0]?.id}/book`, { id: randomUUID(), patientName });
}

export async function listBookings(patient: TestAccount): Promise<BookingResponse[]> {
  return (await patient.callApi<BookingPage>('GET', '/me/bookings')).items;
}

/** Starts the app with the sample family, signed in, on the detail screen of `practice`. */
export async function launchAtPractice(
  phone: Phone,
  practice: TestPractice,
  options: LaunchOptions = {},
): Promise<TestAccount> {
  await phone.launchApp(options);
  await phone.loadSampleData();
  const account = await signIn(phone);
  await openPractice(phone, practice.name);
  return account;
}

/** Starts on a practice's detail screen, and leaves the prescription request ready to send. */
export async function fillPrescriptionRequest(phone: Phone, message: string): Promise<void> {
  await phone.pressButton(/^Request$/);
  await phone.selectOption('Anna Weber');
  await phone.page.getByRole('checkbox', { name: 'Ramipril 5 mg' }).click();
  await phone.getField('Message').fill(message);
}

/** Starts on a practice's detail screen, and leaves the booking ready to confirm. */
export async function selectSlot(phone: Phone, day: string, time: string): Promise<void> {
  await phone.pressButton(/^Book$/);
  await phone.selectOption('Anna Weber');
  await phone.selectOption(new RegExp(day));
  await phone.selectOption(time);
}

/** Without its socket, the app learns of a change only through its HTTP calls. */
export async function blockSocket(phone: Phone): Promise<void> {
  await phone.page.routeWebSocket(/socket\.io/, socket => socket.close());
}

/** The next POST to `path` reaches the server, but its response is lost. */
export async function dropNextResponse(phone: Phone, path: string): Promise<void> {
  let isDropped = false;
  await phone.page.route(`**${path}`, async route => {
    if (isDropped || route.request().method() !== 'POST') {
      return route.continue();
    }
    isDropped = true;
    await route.fetch();
    await route.abort();
  });
}

export async function listAlertNotifications(phone: Phone): Promise<LocalNotification[]> {
  const events = await phone.getEvents();
  return events.flatMap(event => (event.type === 'notification' ? [event.notification] : []));
}

export async function tapLatestNotification(phone: Phone): Promise<void> {
  await phone.page.waitForFunction(() => {
    const { device } = window.preview;
    const event = device.events.findLast(candidate => 'notification' in candidate);
    if (event) {
      device.openNotification(event.notification);
    }
    return event;
  });
}
