import { NativeModules, Platform } from 'react-native';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

// notifee's JavaScript runs with its validation; only its native module is replaced.
const pendingById = new Map();
const nativeModule = {
  ANDROID_API_LEVEL: 35,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createChannel: jest.fn(async () => {}),
  displayNotification: jest.fn(async () => {}),
  getTriggerNotifications: async () => [...pendingById.values()],
  createTriggerNotification: async (notification, trigger) =>
    pendingById.set(notification.id, { notification, trigger }),
  cancelAllNotificationsWithIds: async ids => ids.forEach(id => pendingById.delete(id)),
  cancelAllNotifications: async () => pendingById.clear(),
};
Platform.OS = 'android';
NativeModules.NotifeeApiModule = nativeModule;
const { AlarmType } = require('@notifee/react-native');
const notifications = require('./notifications').createNotifications({});

function buildReminder(id, time = '12:00') {
  return {
    id,
    channel: { id: 'reminders', name: 'Reminders' },
    title: 'Reminder',
    body: 'Time for a dose',
    data: {},
    triggerAt: new Date(`2027-01-11T${time}Z`),
  };
}

beforeEach(() => {
  pendingById.clear();
  jest.useFakeTimers({ now: new Date('2027-01-11T08:00Z') });
});

test('schedules an inexact alarm that fires while the phone is idle', async () => {
  await notifications.replaceSchedule([buildReminder('a')]);

  expect(pendingById.get('a').trigger).toMatchObject({
    timestamp: Date.parse('2027-01-11T12:00Z'),
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test('cancels a reminder that the new schedule omits', async () => {
  await notifications.replaceSchedule([buildReminder('a'), buildReminder('b')]);

  await notifications.replaceSchedule([buildReminder('b')]);

  expect([...pendingById.keys()]).toEqual(['b']);
});

test('keeps a due reminder that Android has not delivered yet', async () => {
  await notifications.replaceSchedule([buildReminder('a', '12:00')]);
  jest.setSystemTime(new Date('2027-01-11T12:03Z'));

  await notifications.replaceSchedule([]);

  expect([...pendingById.keys()]).toEqual(['a']);
});

test('skips a reminder whose time has passed', async () => {
  await notifications.replaceSchedule([buildReminder('a', '07:59'), buildReminder('b')]);

  expect([...pendingById.keys()]).toEqual(['b']);
});

test('the last of two overlapping schedules wins', async () => {
  await Promise.all([
    notifications.replaceSchedule([buildReminder('a')]),
    notifications.replaceSchedule([buildReminder('b')]),
  ]);

  expect([...pendingById.keys()]).toEqual(['b']);
});

test('shows markup in the text as text', async () => {
  await notifications.display({ ...buildReminder('a'), title: 'A & B', body: '<b>' });

  expect(nativeModule.displayNotification.mock.lastCall[0]).toMatchObject({
    title: 'A &amp; B',
    body: '&lt;b>',
  });
});

test('displays a notification without a body', async () => {
  await notifications.display({ ...buildReminder('empty'), body: '' });

  expect(nativeModule.displayNotification.mock.lastCall[0].id).toBe('empty');
});
