import { getLocalDate } from '../../domain/calendarDate';
import { getReminderSchedule } from '../../domain/reminders/reminderSchedule';
import { createReminderNotification } from './reminderNotification';
import { selectDiaryStatus } from '../diary/selectors';
import { waitForHistory } from '../diary/storageThunks';
import type { AppThunk } from '../store';
import { selectReminderSources } from './selectors';

/** Keeps the pending notifications while the diary cannot be read. */
export function applyReminderSchedule(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { clock, notifications } }) => {
    await dispatch(waitForHistory());
    const permission = await notifications.getPermission();
    const state = getState();
    if (selectDiaryStatus(state) !== 'ready') {
      return;
    }
    const now = clock.getNow();
    const sources = selectReminderSources(state, getLocalDate(now));
    const reminders = permission === 'granted' ? getReminderSchedule(sources, now) : [];
    await notifications.replaceSchedule(
      reminders.map(reminder => createReminderNotification(reminder, state)),
    );
  };
}

/** Shows the system's prompt unless the user has answered it before. */
export function requestReminderPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { notifications } }) => {
    if ((await notifications.getPermission()) === 'undetermined') {
      await notifications.requestPermission();
      await dispatch(applyReminderSchedule());
    }
  };
}

/** A restored diary brings its reminders to a phone that may never have asked for permission. */
export function requestPermissionIfRemindersExist(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { clock } }) => {
    const now = clock.getNow();
    if (getReminderSchedule(selectReminderSources(getState(), getLocalDate(now)), now).length > 0) {
      await dispatch(requestReminderPermission());
    }
  };
}
