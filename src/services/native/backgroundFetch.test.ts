import BackgroundFetch from 'react-native-background-fetch';
import { registerBackgroundFetch } from './backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));

const runHeadlessTask = event => BackgroundFetch.registerHeadlessTask.mock.lastCall[0](event);

let steps;

beforeEach(async () => {
  steps = [];
  BackgroundFetch.finish.mockImplementation(taskId => steps.push(`finish ${taskId}`));
  await registerBackgroundFetch(async () => void steps.push('run'));
});

test('finishes a fetch after its tasks', async () => {
  const [, handleFetch] = BackgroundFetch.configure.mock.lastCall;

  await handleFetch('fetch');

  expect(steps).toEqual(['run', 'finish fetch']);
});

test('runs the tasks headless', async () => {
  await runHeadlessTask({ taskId: 'fetch', timeout: false });

  expect(steps).toEqual(['run', 'finish fetch']);
});

test('finishes at once on a headless timeout', async () => {
  await runHeadlessTask({ taskId: 'fetch', timeout: true });

  expect(steps).toEqual(['finish fetch']);
});

test('the app starts although Background App Refresh is off', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  BackgroundFetch.configure.mockRejectedValueOnce(new Error('1'));

  await expect(registerBackgroundFetch(jest.fn())).resolves.toBeUndefined();
});
