import { startStore, setUpDiary } from '../../../../dev/testing/diaryStore';
import {
  buildAppointment,
  buildMedication,
  buildProfile,
  buildVaccination,
  TEST_PROFILE_ID,
} from '../../../../dev/testing/recordFactories';
import { runBackgroundTasks } from '../../../services/backgroundTasks';
import { deleteProfile } from '../diary/recordThunks';
import { applyReminderSchedule, requestReminderPermission } from './reminderThunks';
import { updateSettings } from '../settingsSlice';

const RECORDS = {
  profiles: [buildProfile({ id: TEST_PROFILE_ID }), buildProfile({ id: 'other', name: 'Leo' })],
  medications: [
    buildMedication({
      doseTimes: ['20:00'],
      isReminderEnabled: true,
      stock: { units: 10, countedAt: '2027-01-11T08:00:00Z' },
    }),
  ],
  appointments: [buildAppointment({ providerName: 'Praxis Brandt', reminderMinutesBefore: 60 })],
  vaccinations: [buildVaccination({ nextDue: '2027-01-20' })],
};

async function setUpReminders(notificationPermission = 'granted', records = RECORDS) {
  const diary = await setUpDiary(records);
  diary.device.updateSettings({ notificationPermission });
  return diary;
}

function listBodiesByKind(device) {
  const notifications = device.scheduledNotifications.toReversed();
  return Object.fromEntries(notifications.map(({ data, body }) => [data.kind, body]));
}

test('by default no reminder names a person, medication, vaccine or practice', async () => {
  const { device, store } = await setUpReminders();

  await store.dispatch(applyReminderSchedule());

  expect(Object.keys(listBodiesByKind(device))).toHaveLength(5);
  expect(JSON.stringify(device.scheduledNotifications)).not.toMatch(
    /Anna|Ramipril|Tetanus|Brandt|Check-up/,
  );
});

test('with details on, each reminder names its profile and record', async () => {
  const { device, store } = await setUpReminders();
  store.dispatch(updateSettings({ showNotificationDetails: true }));

  await store.dispatch(applyReminderSchedule());

  expect(listBodiesByKind(device)).toMatchObject({
    doses: 'Anna Weber: Ramipril 5 mg',
    appointment: 'Anna Weber: Today, 09:30 · Check-up · Praxis Brandt',
    vaccination: 'Anna Weber: Tetanus, due today',
    refill: 'Anna Weber: Ramipril 5 mg runs out Thu 21 Jan',
  });
});

test('a vaccination that was given again is not reminded', async () => {
  const vaccinations = [...RECORDS.vaccinations, buildVaccination({ date: '2027-01-05' })];
  const { device, store } = await setUpReminders('granted', { vaccinations });

  await store.dispatch(applyReminderSchedule());

  expect(device.scheduledNotifications).toEqual([]);
});

test('deleting a profile removes its reminders', async () => {
  const { device, store } = await setUpReminders();
  await store.dispatch(applyReminderSchedule());
  await store.dispatch(deleteProfile(TEST_PROFILE_ID));

  await store.dispatch(applyReminderSchedule());

  expect(device.scheduledNotifications).toEqual([]);
});

test('pending reminders stay while the diary cannot be read', async () => {
  const { device, services, store } = await setUpReminders();
  await store.dispatch(applyReminderSchedule());
  const pendingNotifications = device.scheduledNotifications;
  const rejectRead = () => Promise.reject(new Error('Read failed'));
  const diaryStorage = { ...services.diaryStorage, getItem: rejectRead, getMany: rejectRead };
  const failedStore = await startStore({ ...services, diaryStorage });

  await failedStore.dispatch(applyReminderSchedule());

  expect(device.scheduledNotifications).toBe(pendingNotifications);
});

test('a background run moves the schedule forward', async () => {
  const { device, services, store } = await setUpReminders();
  device.setTime('2027-02-01T10:00:00+01:00');

  await runBackgroundTasks(async () => store, services);

  expect(device.scheduledNotifications[0].triggerAt).toEqual(new Date('2027-02-01T20:00:00+01:00'));
});

test('granting the permission schedules the reminders', async () => {
  const { device, store } = await setUpReminders('undetermined');

  await store.dispatch(requestReminderPermission());

  expect(device.scheduledNotifications).toHaveLength(50);
});

test('a user who declined is not prompted again', async () => {
  const { device, store } = await setUpReminders('denied');

  await store.dispatch(requestReminderPermission());

  expect(device.settings.notificationPermission).toBe('denied');
});
