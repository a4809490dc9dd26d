import { runBackgroundTasks } from './backgroundTasks';

const store = {};
const services = {};

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

test('a failing task does not stop another task', async () => {
  const succeeding = jest.fn();
  const failing = () => Promise.reject(new Error('offline'));

  await runBackgroundTasks(async () => store, services, { failing, succeeding });

  expect(succeeding).toHaveBeenCalledWith(store, services);
});

test('the log names the failed task and omits the error', async () => {
  const failing = () => Promise.reject(new Error('Bearer secret'));

  await runBackgroundTasks(async () => store, services, { failing });

  expect(console.warn.mock.calls).toEqual([['Background task failing failed']]);
});

test('no task runs if the store fails to load', async () => {
  const task = jest.fn();

  await runBackgroundTasks(() => Promise.reject(new Error('unreadable')), services, { task });

  expect(task).not.toHaveBeenCalled();
});
