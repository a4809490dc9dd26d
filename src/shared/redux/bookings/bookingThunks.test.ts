import { createTestDevice } from '../../../../dev/testing/createTestDevice';
import { startStore } from '../../../../dev/testing/diaryStore';
import {
  createErrorReply,
  createPageReply,
  dropConnection,
  mockApi,
} from '../../../../dev/testing/mockApi';
import { buildPractice } from '../../../../dev/testing/practiceFactories';
import { buildBooking, startSignedInStore } from '../../../../dev/testing/receptionFactories';
import {
  buildAppointment,
  buildPendingBooking,
  buildProfile,
  buildProvider,
  TEST_PROFILE_ID,
} from '../../../../dev/testing/recordFactories';
import { selectRecords } from '../diary/selectors';
import { applyBooking, bookSlot, reconcileBookings } from './bookingThunks';

const BOOK_ROUTE = 'POST /slots/test-slot/book';
const PRACTICE_ROUTE = 'GET /practices/test-practice';
const booking = buildBooking();
const bookingFields = { bookingId: booking.id, practiceId: booking.practiceId };
const cancelledBooking = buildBooking({ status: 'cancelled', cancelledBy: 'practice' });
const order = {
  practice: { id: booking.practiceId, name: booking.practiceName },
  slot: { id: booking.slotId, start: booking.start, minutes: booking.minutes, label: '' },
  profileId: TEST_PROFILE_ID,
  body: { id: booking.id, patientName: 'Anna Weber' },
};

const createStore = records => startSignedInStore(createTestDevice().services, records);
const listAppointments = store => selectRecords(store.getState(), 'appointments');
const listPendingBookings = store => selectRecords(store.getState(), 'pendingBookings');

test('a booking becomes an appointment with the saved provider', async () => {
  mockApi({ [BOOK_ROUTE]: () => ({ status: 200, data: booking }) });
  const provider = buildProvider({ practiceId: booking.practiceId });
  const store = await createStore({ providers: [provider] });

  await store.dispatch(bookSlot(order));

  expect(listAppointments(store)).toMatchObject([
    { source: 'booked', providerId: provider.id, start: '2027-01-14T08:30:00.000Z' },
  ]);
  expect(listPendingBookings(store)).toEqual([]);
});

test('a booking goes into the diary of the chosen profile', async () => {
  mockApi({ [BOOK_ROUTE]: () => ({ status: 200, data: booking }) });
  const profiles = [TEST_PROFILE_ID, 'leo', 'inge'].map(id => buildProfile({ id }));
  const store = await createStore({ profiles });

  await store.dispatch(bookSlot({ ...order, profileId: 'leo' }));

  expect(listAppointments(store)).toMatchObject([{ profileId: 'leo' }]);
});

test('a taken slot leaves nothing in the diary', async () => {
  mockApi({ [BOOK_ROUTE]: () => createErrorReply(409, 'slot_taken') });
  const store = await createStore();

  await expect(store.dispatch(bookSlot(order))).rejects.toMatchObject({ status: 409 });

  expect([...listAppointments(store), ...listPendingBookings(store)]).toEqual([]);
});

test('nothing is sent if the booking id cannot be stored', async () => {
  const calls = mockApi();
  const { services } = createTestDevice();
  const store = await startSignedInStore(services);
  services.diaryStorage.setMany = () => Promise.reject(new Error('disk full'));

  await expect(store.dispatch(bookSlot(order))).rejects.toThrow('disk full');

  expect(calls).toEqual([]);
});

test('a booking whose reply was lost reaches the diary after a restart', async () => {
  mockApi({ [BOOK_ROUTE]: dropConnection, 'GET /me/bookings': () => createPageReply([booking]) });
  const { services } = createTestDevice();
  const store = await startSignedInStore(services);
  await expect(store.dispatch(bookSlot(order))).rejects.toMatchObject({ kind: 'connection' });

  const restartedStore = await startStore(services);
  await restartedStore.dispatch(reconcileBookings());

  expect(listAppointments(restartedStore)).toMatchObject([{ bookingId: booking.id }]);
});

test('an id conflict adds the booking of the earlier attempt', async () => {
  const earlierBooking = buildBooking({ start: '2027-01-13T07:00:00.000Z' });
  mockApi({
    [BOOK_ROUTE]: () => createErrorReply(409, 'id_conflict'),
    'GET /me/bookings': () => createPageReply([earlierBooking]),
  });
  const store = await createStore();

  await expect(store.dispatch(bookSlot(order))).rejects.toMatchObject({ status: 409 });

  expect(listAppointments(store)).toMatchObject([{ start: earlierBooking.start }]);
});

test('the reply and the socket event of one booking make one appointment', async () => {
  const store = await createStore({ pendingBookings: [buildPendingBooking({ id: booking.id })] });

  await Promise.all([store.dispatch(applyBooking(booking)), store.dispatch(applyBooking(booking))]);

  expect(listAppointments(store)).toHaveLength(1);
});

test('a booking that the diary does not know is not added', async () => {
  const store = await createStore();

  await store.dispatch(applyBooking(booking));

  expect(listAppointments(store)).toEqual([]);
});

test('reconciling asks only for the bookings that the diary knows', async () => {
  const calls = mockApi({ 'GET /me/bookings': () => createPageReply([booking]) });
  const store = await createStore({
    pendingBookings: [buildPendingBooking({ id: 'pending' })],
    appointments: [buildAppointment({ bookingId: booking.id })],
  });

  await store.dispatch(reconcileBookings());

  expect(calls[0].config.params).toEqual({ ids: ['pending', booking.id] });
});

test('reconciling marks a cancelled appointment and keeps its notes', async () => {
  mockApi({ 'GET /me/bookings': () => createPageReply([cancelledBooking]) });
  const appointment = buildAppointment({ bookingId: booking.id, notes: 'Fasting' });
  const store = await createStore({ appointments: [appointment] });

  await store.dispatch(reconcileBookings());

  expect(listAppointments(store)).toEqual([{ ...appointment, cancelledBy: 'practice' }]);
});

test('an older reply does not undo a cancellation', async () => {
  const appointment = buildAppointment({ bookingId: booking.id, cancelledBy: 'practice' });
  const store = await createStore({ appointments: [appointment] });

  await store.dispatch(applyBooking(booking));

  expect(listAppointments(store)).toEqual([appointment]);
});

test.each([
  ['an upcoming', '2027-01-14T08:30:00Z', 'practice'],
  ['a past', '2027-01-04T08:30:00Z', null],
])('%s appointment (%s) at a removed practice is cancelled by %s', async (_, start, expected) => {
  mockApi({
    'GET /me/bookings': () => createPageReply([]),
    [PRACTICE_ROUTE]: () => createErrorReply(404, 'practice_not_found'),
  });
  const appointment = buildAppointment({ ...bookingFields, start });
  const store = await createStore({ appointments: [appointment] });

  await store.dispatch(reconcileBookings());

  expect(listAppointments(store)).toEqual([{ ...appointment, cancelledBy: expected }]);
});

test.each([
  ['exists', () => ({ status: 200, data: buildPractice({ id: booking.practiceId }) })],
  ['cannot be fetched', dropConnection],
])("another account's appointment stays if its practice %s", async (_, replyWithPractice) => {
  mockApi({ 'GET /me/bookings': () => createPageReply([]), [PRACTICE_ROUTE]: replyWithPractice });
  const appointment = buildAppointment(bookingFields);
  const store = await createStore({ appointments: [appointment] });

  await store.dispatch(reconcileBookings());

  expect(listAppointments(store)).toEqual([appointment]);
});

test('an unknown pending booking is dropped unless it may still be in transit', async () => {
  mockApi({ 'GET /me/bookings': () => createPageReply([]) });
  const recent = buildPendingBooking({ createdAt: '2027-01-11T10:23:00+01:00' });
  const old = buildPendingBooking({ createdAt: '2027-01-11T10:00:00+01:00' });
  const store = await createStore({ pendingBookings: [recent, old] });

  await store.dispatch(reconcileBookings());

  expect(listPendingBookings(store)).toEqual([recent]);
});

test('a pending booking that is retried during the reconciliation is kept', async () => {
  const old = buildPendingBooking({ id: booking.id, createdAt: '2027-01-11T10:00:00+01:00' });
  const store = await createStore({ pendingBookings: [old] });
  mockApi({
    [BOOK_ROUTE]: dropConnection,
    'GET /me/bookings': async () => {
      await Promise.allSettled([store.dispatch(bookSlot(order))]);
      return createPageReply([]);
    },
  });

  await store.dispatch(reconcileBookings());

  expect(listPendingBookings(store)).toMatchObject([{ id: booking.id }]);
});

test('a diary without bookings causes no call', async () => {
  const calls = mockApi();
  const store = await createStore({ appointments: [buildAppointment()] });

  await store.dispatch(reconcileBookings());

  expect(calls).toEqual([]);
});
