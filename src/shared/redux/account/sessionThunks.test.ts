import { createTestDevice } from '../../../../dev/testing/createTestDevice';
import { startStore, flushSlices } from '../../../../dev/testing/diaryStore';
import { createErrorReply, createPageReply, mockApi } from '../../../../dev/testing/mockApi';
import {
  buildBooking,
  buildSession,
  startSignedInStore,
} from '../../../../dev/testing/receptionFactories';
import { buildAppointment } from '../../../../dev/testing/recordFactories';
import { getMe, listSpecialties } from '../../../services/api/generated/api';
import { selectRecords } from '../diary/selectors';
import { alertShown, healthDataConsentGiven, selectUser } from './accountSlice';
import { deleteAccount } from './deleteAccount';
import { expireSession, signOut, startSession } from './sessionThunks';

test('a call to a public route carries the bearer token too', async () => {
  const calls = mockApi();
  await startSignedInStore(createTestDevice().services);

  await listSpecialties();

  expect(calls[0].config.headers.Authorization).toBe('Bearer token-of-anna');
});

test('the token is stored in the keychain only', async () => {
  const { services } = createTestDevice();
  const store = await startSignedInStore(services);

  await flushSlices(store);

  const stored = await services.appStorage.getMany(await services.appStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain('token-of-anna');
  expect(await services.tokenStore.getToken()).toBe('token-of-anna');
});

test('a restart without the token expires the session', async () => {
  const { services } = createTestDevice();
  await flushSlices(await startSignedInStore(services));
  await services.tokenStore.clearToken();

  const store = await startStore(services);

  expect(store.getState().account.isSessionExpired).toBe(true);
});

test('a 401 expires the session and clears the token', async () => {
  mockApi({ 'GET /me': () => createErrorReply(401, 'unauthorized') });
  const { services } = createTestDevice();
  const store = await startSignedInStore(services);

  await expect(getMe()).rejects.toMatchObject({ status: 401 });

  expect(selectUser(store.getState())).toBeNull();
  expect(await services.tokenStore.getToken()).toBeNull();
});

test('a late 401 for an earlier session leaves the current one', async () => {
  const store = await startSignedInStore(createTestDevice().services);
  mockApi({
    'GET /me': async () => {
      await store.dispatch(startSession(buildSession('tom')));
      return createErrorReply(401, 'unauthorized');
    },
  });

  await expect(getMe()).rejects.toMatchObject({ status: 401 });

  expect(selectUser(store.getState()).id).toBe('tom');
});

test.each([
  ['anna', true],
  ['tom', false],
])('after an expired session, signing in as %s keeps the consent: %s', async (userId, expected) => {
  const store = await startSignedInStore(createTestDevice().services);
  store.dispatch(healthDataConsentGiven());
  await store.dispatch(expireSession());

  await store.dispatch(startSession(buildSession(userId)));

  expect(store.getState().account.hasHealthDataConsent).toBe(expected);
});

test('signing out ends the session on the server', async () => {
  const calls = mockApi();
  const store = await startSignedInStore(createTestDevice().services);

  await store.dispatch(signOut());

  expect(calls).toMatchObject([
    {
      route: 'DELETE /auth/session',
      config: { headers: { Authorization: 'Bearer token-of-anna' } },
    },
  ]);
});

test('signing out offline clears the token and the stored account', async () => {
  const { device, services } = createTestDevice();
  const store = await startSignedInStore(services);
  await flushSlices(store);
  device.updateSettings({ isConnected: false });

  await store.dispatch(signOut());

  expect(await services.tokenStore.getToken()).toBeNull();
  expect((await startStore(services)).getState().account.user).toBeNull();
});

test('signing out keeps the diary', async () => {
  mockApi();
  const { services } = createTestDevice();
  const store = await startSignedInStore(services, { appointments: [buildAppointment()] });

  await store.dispatch(signOut());

  expect(selectRecords((await startStore(services)).getState(), 'appointments')).toHaveLength(1);
});

test('signing out dismisses the displayed alerts', async () => {
  mockApi();
  const { device, services } = createTestDevice();
  const store = await startSignedInStore(services);
  store.dispatch(alertShown('alert-1'));

  await store.dispatch(signOut());

  expect(device.dismissedNotificationIds).toEqual(['alert-1']);
});

test('deleting the account marks its booked appointments as cancelled', async () => {
  const booking = buildBooking();
  mockApi({ 'GET /me/bookings': () => createPageReply([booking]) });
  const appointments = [buildAppointment({ bookingId: booking.id })];
  const store = await startSignedInStore(createTestDevice().services, { appointments });

  await store.dispatch(deleteAccount());

  expect(selectRecords(store.getState(), 'appointments')).toMatchObject([
    { cancelledBy: 'patient' },
  ]);
});

test('a refused account deletion keeps the session', async () => {
  mockApi({
    'GET /me/bookings': () => createPageReply([]),
    'DELETE /me': () => createErrorReply(409, 'last_staff_member'),
  });
  const store = await startSignedInStore(createTestDevice().services);

  await expect(store.dispatch(deleteAccount())).rejects.toMatchObject({ status: 409 });

  expect(selectUser(store.getState())).not.toBeNull();
});
