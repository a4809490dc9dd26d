import { createTestDevice } from '../../../../dev/testing/createTestDevice';
import { seedDiary, startStore } from '../../../../dev/testing/diaryStore';
import { createPageReply, dropConnection, mockApi } from '../../../../dev/testing/mockApi';
import { buildAlert, startSignedInStore } from '../../../../dev/testing/receptionFactories';
import { buildAppointment } from '../../../../dev/testing/recordFactories';
import { AlertKind } from '../../../services/api/generated/api.schemas';
import { runBackgroundTasks } from '../../../services/backgroundTasks';
import { updateSettings } from '../settingsSlice';
import { collectAlerts, MAX_MISSED_NOTIFICATION_COUNT, showAlert } from './alertThunks';

async function setUpDevice(alerts = [], handlers = {}) {
  const { device, services } = createTestDevice();
  device.updateSettings({ notificationPermission: 'granted' });
  const calls = mockApi({ 'GET /me/alerts': () => createPageReply(alerts), ...handlers });
  return {
    device,
    services,
    store: await startSignedInStore(services),
    listRoutes: () => calls.map(({ route }) => route),
    listNotifications: () => device.events.map(event => event.notification),
  };
}

test.each(Object.values(AlertKind))('by default a %s alert has no details', async kind => {
  const { store, listNotifications } = await setUpDevice();

  await store.dispatch(showAlert(buildAlert({ kind })));

  expect(listNotifications()).toHaveLength(1);
  expect(JSON.stringify(listNotifications())).not.toMatch(/Ramipril|Brandt/);
});

test.each([
  [{}, 'Praxis Dr. Brandt: Ramipril is on your card.'],
  [{ detail: null }, 'Praxis Dr. Brandt'],
  [{ detail: null, start: '2027-11-02T08:00:00Z' }, 'Praxis Dr. Brandt: Tue 2 Nov, 09:00'],
])('with details on, the alert %j reads "%s"', async (fields, body) => {
  const { store, listNotifications } = await setUpDevice();
  store.dispatch(updateSettings({ showNotificationDetails: true }));

  await store.dispatch(showAlert(buildAlert(fields)));

  expect(listNotifications()).toMatchObject([{ id: 'test-alert', body }]);
});

test('an alert that arrives live while it is being collected is shown once', async () => {
  const { store, listNotifications } = await setUpDevice([buildAlert()]);

  await Promise.all([store.dispatch(collectAlerts()), store.dispatch(showAlert(buildAlert()))]);

  expect(listNotifications()).toHaveLength(1);
});

test('an alert whose acknowledgement was lost is not shown again after a restart', async () => {
  const { store, services, listNotifications } = await setUpDevice([buildAlert()], {
    'DELETE /me/alerts/test-alert': dropConnection,
  });
  await expect(store.dispatch(collectAlerts())).rejects.toMatchObject({ kind: 'connection' });

  const restartedStore = await startStore(services);
  await expect(restartedStore.dispatch(collectAlerts())).rejects.toMatchObject({
    kind: 'connection',
  });

  expect(listNotifications()).toHaveLength(1);
});

test('an alert that cannot be displayed is not acknowledged', async () => {
  const { store, services, listRoutes } = await setUpDevice();
  services.notifications.display = () => Promise.reject(new Error('display failed'));

  await expect(store.dispatch(showAlert(buildAlert()))).rejects.toThrow('display failed');

  expect(listRoutes()).toEqual([]);
});

describe('of 25 missed alerts', () => {
  const alerts = Array.from({ length: 25 }, (_, index) => buildAlert({ id: String(index) }));

  test('only the latest are shown', async () => {
    const { store, listNotifications } = await setUpDevice(alerts);

    await store.dispatch(collectAlerts());

    expect(listNotifications()).toMatchObject(
      alerts.slice(-MAX_MISSED_NOTIFICATION_COUNT).map(({ id }) => ({ id })),
    );
  });

  test('all are acknowledged', async () => {
    const { store, listRoutes } = await setUpDevice(alerts);

    await store.dispatch(collectAlerts());

    expect(listRoutes().filter(route => route.startsWith('DELETE'))).toHaveLength(25);
  });
});

test('without the permission nothing is registered or collected', async () => {
  const { device, store, listRoutes } = await setUpDevice([buildAlert()]);
  device.updateSettings({ notificationPermission: 'denied' });

  await store.dispatch(collectAlerts());

  expect(listRoutes()).toEqual([]);
});

test('revoking the permission unregisters the push token', async () => {
  const { device, store, listRoutes } = await setUpDevice();
  await store.dispatch(collectAlerts());
  device.updateSettings({ notificationPermission: 'blocked' });

  await store.dispatch(collectAlerts());

  expect(listRoutes()).toEqual(['PUT /me/push-token', 'GET /me/alerts', 'DELETE /me/push-token']);
});

test('a background run shows a missed alert', async () => {
  const { store, services, listNotifications } = await setUpDevice([buildAlert()]);

  await runBackgroundTasks(async () => store, services);

  expect(listNotifications()).toMatchObject([{ id: 'test-alert' }]);
});

test('a cancellation that is collected in the background ends the reminder of its booking', async () => {
  const alert = buildAlert({ kind: 'booking_cancelled_by_practice', subjectId: 'cancelled' });
  const { device, services, store } = await setUpDevice([alert]);
  const appointments = ['cancelled', 'kept'].map(id =>
    buildAppointment({ id, bookingId: id, source: 'booked', reminderMinutesBefore: 60 }),
  );
  await seedDiary(store, { appointments });

  await runBackgroundTasks(async () => store, services);

  expect(device.scheduledNotifications.map(({ data }) => data.recordId)).toEqual(['kept']);
});

test('a reminder that cannot be ended does not hold back later alerts', async () => {
  const { services, store, listNotifications } = await setUpDevice([
    buildAlert({ id: 'cancellation', kind: 'booking_cancelled_by_practice' }),
    buildAlert({ id: 'answer' }),
  ]);
  services.notifications.replaceSchedule = () => Promise.reject(new Error('scheduling failed'));

  await store.dispatch(collectAlerts());

  expect(listNotifications()).toMatchObject([{ id: 'cancellation' }, { id: 'answer' }]);
});
