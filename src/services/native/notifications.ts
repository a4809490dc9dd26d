import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  TriggerType,
  type Notification,
  type TriggerNotification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { checkNotifications, requestNotifications } from 'react-native-permissions';
import { HOUR_MS } from '../../shared/domain/durations';
import { createTaskQueue } from '../../shared/domain/createTaskQueue';
import type {
  LocalNotification,
  Notifications,
  ScheduledNotification,
} from '../device/Notifications';
import type { NotificationEvents } from './notificationEvents';
import { convertCheckResult, convertRequestResult } from './permissionStatus';

/** Android delivers an inexact alarm up to an hour late. */
const MAX_ALARM_DELAY_MS = HOUR_MS;
/** notifee rejects a trigger time that has passed by the time it validates it. */
const MIN_TRIGGER_DELAY_MS = 1000;

/** Also renames an existing channel, so that it follows the app's language. */
async function createChannel({ id, name }: LocalNotification['channel']): Promise<void> {
  await notifee.createChannel({ id, name, importance: AndroidImportance.HIGH, sound: 'default' });
}

function convertNotification({ id, channel, title, body, data }: LocalNotification): Notification {
  return {
    id,
    title: escapeMarkup(title),
    body: escapeMarkup(body),
    data,
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      color: '#0B7375',
      pressAction: { id: 'default' },
      ...(body && { style: { type: AndroidStyle.BIGTEXT, text: escapeMarkup(body) } }),
    },
    ios: { sound: 'default', threadId: channel.id },
  };
}

/** notifee renders the title and body as HTML on Android. */
function escapeMarkup(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>')
    : text;
}

/** A due reminder is in no new schedule, but cancelling it before its delivery would lose it. */
function isAwaitingDelivery({ trigger }: TriggerNotification): boolean {
  const delayMs = trigger.type === TriggerType.TIMESTAMP ? Date.now() - trigger.timestamp : -1;
  return delayMs >= 0 && delayMs < MAX_ALARM_DELAY_MS;
}

async function applySchedule(schedule: ScheduledNotification[]): Promise<void> {
  const scheduledIds = new Set(schedule.map(({ id }) => id));
  const obsoleteIds = (await notifee.getTriggerNotifications())
    .filter(pending => !isAwaitingDelivery(pending))
    .flatMap(({ notification: { id } }) => (id && !scheduledIds.has(id) ? [id] : []));
  if (obsoleteIds.length > 0) {
    await notifee.cancelTriggerNotifications(obsoleteIds);
  }

  // Pending triggers are created again too: a force stop removes their alarms on Android.
  for (const notification of schedule.filter(({ triggerAt }) => triggerAt.getTime() > Date.now())) {
    await createChannel(notification.channel);
    await notifee.createTriggerNotification(convertNotification(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp: Math.max(notification.triggerAt.getTime(), Date.now() + MIN_TRIGGER_DELAY_MS),
      // Exact alarms need a permission that Android 14 denies, and are then dropped silently.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  }
}

export function createNotifications({ subscribeToOpen }: NotificationEvents): Notifications {
  // Overlapping updates would leave a mixture of two schedules.
  const enqueueUpdate = createTaskQueue();

  return {
    getPermission: async () => convertCheckResult((await checkNotifications()).status),
    requestPermission: async () =>
      convertRequestResult((await requestNotifications(['alert', 'sound'])).status),

    async display(notification) {
      await createChannel(notification.channel);
      await notifee.displayNotification(convertNotification(notification));
    },

    dismiss: ids => notifee.cancelDisplayedNotifications(ids),
    replaceSchedule: schedule => enqueueUpdate(() => applySchedule(schedule)),
    cancelAll: () => enqueueUpdate(() => notifee.cancelAllNotifications()),
    subscribeToOpen,
  };
}
