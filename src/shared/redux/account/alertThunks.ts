import { createAlertNotification } from '../../../services/alertNotification';
import { acknowledgeAlert, listAlerts } from '../../../services/api/generated/api';
import type { AlertResponse } from '../../../services/api/generated/api.schemas';
import { fetchAllPages } from '../../../services/api/pagination';
import { createId } from '../../domain/createId';
import { createTaskQueue } from '../../domain/createTaskQueue';
import { applyReminderSchedule } from '../reminders/reminderThunks';
import type { AppThunk } from '../store';
import { alertShown, bookingCancelled, pushTokenSet, selectUser } from './accountSlice';

/** Older missed alerts are acknowledged without a notification. */
export const MAX_MISSED_NOTIFICATION_COUNT = 10;

// An alert can arrive through the gateway and through `collectAlerts` at the same time.
const enqueueAlert = createTaskQueue();

/** Applies what `alert` reports to the reminders, then acknowledges it. */
function completeAlert({ id, kind, subjectId }: AlertResponse): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { flushPersistedSlices }) => {
    if (kind === 'booking_cancelled_by_practice') {
      dispatch(bookingCancelled(subjectId));
      // `ReminderSync` retries and reports a failure, which must not hold back later alerts.
      await Promise.allSettled([dispatch(applyReminderSchedule())]);
    }
    // Either of the two keeps the alert from being shown again.
    await Promise.all([flushPersistedSlices(), acknowledgeAlert(id)]);
  };
}

/** Acknowledges only after the notification is shown, so that a failure loses no alert. */
export function showAlert(alert: AlertResponse): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    await enqueueAlert(async () => {
      const { account, settings } = getState();
      if (account.user !== null && !account.shownAlertIds.includes(alert.id)) {
        const options = { hasDetails: settings.showNotificationDetails };
        await services.notifications.display(createAlertNotification(alert, options));
        dispatch(alertShown(alert.id));
      }
    });
    await dispatch(completeAlert(alert));
  };
}

/** Resolves to whether the session receives alerts, which it does while they can be shown. */
function updatePushRegistration(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services: { notifications, pushGateway } }) => {
    const isAllowed = (await notifications.getPermission()) === 'granted';
    const isRegistered = getState().account.pushToken !== null;
    if (isAllowed && !isRegistered) {
      const pushToken = createId();
      await pushGateway.register(pushToken);
      dispatch(pushTokenSet(pushToken));
    } else if (!isAllowed && isRegistered) {
      await pushGateway.unregister();
      dispatch(pushTokenSet(null));
    }
    return isAllowed;
  };
}

/** Follows the notification permission, and shows the alerts that this device has missed. */
export function collectAlerts(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectUser(getState()) === null || !(await dispatch(updatePushRegistration()))) {
      return;
    }
    const alerts = await fetchAllPages(listAlerts);
    for (const alert of alerts.slice(-MAX_MISSED_NOTIFICATION_COUNT)) {
      await dispatch(showAlert(alert));
    }
    for (const alert of alerts.slice(0, -MAX_MISSED_NOTIFICATION_COUNT)) {
      await dispatch(completeAlert(alert));
    }
  };
}
