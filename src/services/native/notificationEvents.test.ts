import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNotificationEvents } from './notificationEvents';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  EventType: { PRESS: 1, DELIVERED: 3 },
  default: {
    onForegroundEvent: jest.fn(),
    onBackgroundEvent: jest.fn(),
    getInitialNotification: jest.fn(),
  },
}));

const notification = { id: 'a', data: { requestId: '1' } };
const emitEvent = (type, notification) =>
  notifee.onBackgroundEvent.mock.lastCall[0]({ type, detail: { notification } });

let events, listener, onReminderDelivered;

beforeEach(() => {
  Platform.OS = 'android';
  notifee.getInitialNotification.mockResolvedValue(null);
  listener = jest.fn();
  onReminderDelivered = jest.fn();
  events = createNotificationEvents();
  events.listen(onReminderDelivered);
});

test('reports a tap that arrived before the first subscriber', async () => {
  await emitEvent(EventType.PRESS, notification);

  events.subscribeToOpen(listener);

  expect(listener.mock.calls).toEqual([[notification.data]]);
});

test('does not repeat a tap for a later subscriber', async () => {
  events.subscribeToOpen(jest.fn());
  await emitEvent(EventType.PRESS, notification);

  events.subscribeToOpen(listener);

  expect(listener).not.toHaveBeenCalled();
});

test('reports the launching tap once although Android reports it twice', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification });
  events.subscribeToOpen(listener);

  await emitEvent(EventType.PRESS, notification);

  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([
  [{ android: { channelId: 'reminders' } }, 1],
  [{ ios: { threadId: 'reminders' } }, 1],
  [{ android: { channelId: 'alerts' } }, 0],
])('the delivery of %j runs the reminder handler %i times', async (delivered, callCount) => {
  await emitEvent(EventType.DELIVERED, delivered);

  expect(onReminderDelivered).toHaveBeenCalledTimes(callCount);
});
