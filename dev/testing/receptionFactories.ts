import type {
  AlertResponse,
  BookingResponse,
  SessionResponse,
} from '../../src/services/api/generated/api.schemas';
import type { DeviceServices } from '../../src/services/device/DeviceServices';
import { startSession } from '../../src/shared/redux/account/sessionThunks';
import type { AppStore } from '../../src/shared/redux/store';
import { seedDiary, startStore } from './diaryStore';

export function buildSession(userId = 'anna'): SessionResponse {
  const email = `${userId}@example.org`;
  return {
    token: `token-of-${userId}`,
    user: { id: userId, email, role: 'patient', practiceId: null, practiceName: null },
  };
}

export function buildAlert(fields: Partial<AlertResponse> = {}): AlertResponse {
  return {
    id: 'test-alert',
    kind: 'request_accepted',
    practiceId: 'test-practice',
    practiceName: 'Praxis Dr. Brandt',
    subjectId: 'test-request',
    detail: 'Ramipril is on your card.',
    start: null,
    createdAt: '2027-01-11T09:00:00Z',
    ...fields,
  };
}

export function buildBooking(fields: Partial<BookingResponse> = {}): BookingResponse {
  return {
    id: 'test-booking',
    practiceId: 'test-practice',
    practiceName: 'Praxis Dr. Brandt',
    patientName: 'Anna Weber',
    patientBirthDate: null,
    patientEmail: 'anna@example.org',
    callbackPhone: null,
    createdAt: '2027-01-11T09:00:00Z',
    slotId: 'test-slot',
    start: '2027-01-14T08:30:00Z',
    minutes: 15,
    label: '',
    status: 'booked',
    cancelledBy: null,
    ...fields,
  };
}

/** Starts a store with the test profile, `records` and the session of `buildSession()`. */
export async function startSignedInStore(
  services: DeviceServices,
  records?: Parameters<typeof seedDiary>[1],
): Promise<AppStore> {
  const store = await startStore(services);
  await seedDiary(store, records);
  await store.dispatch(startSession(buildSession()));
  return store;
}
