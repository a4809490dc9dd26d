import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type {
  BookingResponse,
  RequestCreate,
  RequestResponse,
  SlotPage,
} from '../../src/services/api/generated/api.schemas';
import type { StaffedPractice, TestAccount } from './accounts';
import type { TestPractice } from './operator';

/** `starts` are instants such as `2027-01-14T09:30+01:00`. */
export async function createSlots(
  { id, staff }: StaffedPractice,
  starts: string[],
  label = '',
): Promise<void> {
  const slots = starts.map(start => ({ start, minutes: 15, label }));
  await staff.callApi('POST', `/practices/${id}/slots`, { slots });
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
  body.set('file', new Blob([await readFile('server/dev/forms/flu-vaccination.pdf')]), 'form.pdf');
  await staff.callApi('POST', `/practices/${id}/forms`, body);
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
