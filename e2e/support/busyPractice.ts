import type { RequestResponse } from '../../src/services/api/generated/api.schemas';
import {
  createAccount,
  createStaffedPractice,
  type StaffedPractice,
  type TestAccount,
} from './accounts';
import { bookFirstSlot, createSlots, sendRequest } from './reception';

export const FULL_WEEK_HOURS = {
  mon: '08:00-12:00, 15:00-18:00',
  tue: '08:00-12:00, 15:00-18:00',
  wed: '08:00-13:00',
  thu: '08:00-12:00, 15:00-19:00',
  fri: '08:00-13:00',
};
const PATIENT_NAMES = ['Anna Weber', 'Mehmet Yılmaz', 'Hannelore Schmidt-Rottluff', 'Leo Brandt'];

interface BusyPractice {
  practice: StaffedPractice;
  patient: TestAccount;
  requests: readonly [RequestResponse, ...RequestResponse[]];
}

/** Has two doctors, four bookings on the first day and three new requests. */
export async function createBusyPractice(): Promise<BusyPractice> {
  const practice = await createStaffedPractice(FULL_WEEK_HOURS);
  const patient = await createAccount();
  const starts = [
    '11T15:00',
    '11T15:15',
    '11T15:30',
    '12T08:00',
    '13T08:00',
    '14T08:00',
    '15T08:00',
    '18T08:00',
  ];
  for (const label of ['Dr. Roth', 'Dr. Sand']) {
    await createSlots(
      practice,
      starts.map(start => `2027-01-${start}+01:00`),
      label,
    );
  }
  for (const name of PATIENT_NAMES) {
    await bookFirstSlot(patient, practice, name);
  }
  const requests = [
    await sendRequest(patient, practice, {
      patientBirthDate: '1984-03-12',
      callbackPhone: '0171 2345678',
    }),
    await sendRequest(patient, practice, {
      patientName: PATIENT_NAMES[1],
      type: 'referral',
      medicationName: null,
      text: 'Referral to cardiology, as discussed last week.',
    }),
    await sendRequest(patient, practice, {
      patientName: PATIENT_NAMES[2],
      type: 'appointment',
      medicationName: null,
      text: 'My knee has been swollen since Saturday. I could come on any afternoon, but not on Thursday, when my daughter cannot drive me.',
    }),
  ] as const;
  return { practice, patient, requests };
}
