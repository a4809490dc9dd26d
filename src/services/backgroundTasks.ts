import { collectAlerts } from '../shared/redux/account/alertThunks';
import { applyReminderSchedule } from '../shared/redux/reminders/reminderThunks';
import type { AppStore, StoreLoader } from '../shared/redux/store';
import type { DeviceServices } from './device/DeviceServices';

/** Runs without the interface, for at most about 25 seconds, and writes no diary records. */
type BackgroundTask = (store: AppStore, services: DeviceServices) => Promise<unknown>;

const BACKGROUND_TASKS: Record<string, BackgroundTask> = {
  collectAlerts: store => store.dispatch(collectAlerts()),
  scheduleReminders: store => store.dispatch(applyReminderSchedule()),
};

/** Never rejects: a failed task is logged by name and does not stop the others. */
export async function runBackgroundTasks(
  loadStore: StoreLoader,
  services: DeviceServices,
  tasks = BACKGROUND_TASKS,
): Promise<void> {
  await Promise.all(
    Object.entries(tasks).map(async ([taskName, runTask]) => {
      try {
        await runTask(await loadStore(), services);
      } catch {
        // The error itself can hold a token or health data, so it stays out of the device log.
        console.warn(`Background task ${taskName} failed`);
      }
    }),
  );
}
