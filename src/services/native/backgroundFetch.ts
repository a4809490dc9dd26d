import BackgroundFetch from 'react-native-background-fetch';

/** The shortest interval that either platform accepts. */
const MIN_FETCH_INTERVAL_MINUTES = 15;

/** Runs `runTasks` whenever the operating system wakes the app. */
export async function registerBackgroundFetch(runTasks: () => Promise<void>): Promise<void> {
  const finishFetch = (taskId: string): void => BackgroundFetch.finish(taskId);
  const handleFetch = (taskId: string): Promise<void> =>
    runTasks().finally(() => finishFetch(taskId));

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finishFetch(taskId) : handleFetch(taskId),
  );
  try {
    await BackgroundFetch.configure(
      {
        minimumFetchInterval: MIN_FETCH_INTERVAL_MINUTES,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      },
      handleFetch,
      finishFetch,
    );
  } catch (error) {
    // iOS rejects while Background App Refresh is off. The app then catches up in the foreground.
    console.warn('Background fetch is unavailable', error);
  }
}
