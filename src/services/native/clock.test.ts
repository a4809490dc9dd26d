import { AppState } from 'react-native';
import { clock } from './clock';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-11T10:59:45Z') }));
afterEach(() => jest.useRealTimers());

test('notifies at each full minute', () => {
  const times = [];
  clock.subscribe(() => times.push(clock.getNow().toISOString()));

  jest.advanceTimersByTime(90_000);

  expect(times).toEqual(['2027-01-11T11:00:00.000Z', '2027-01-11T11:01:00.000Z']);
});

test('notifies on return to the foreground', () => {
  const listener = jest.fn();
  clock.subscribe(listener);
  const [, handleStateChange] = AppState.addEventListener.mock.lastCall;

  handleStateChange('active');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('stops notifying after unsubscribing', () => {
  const listener = jest.fn();
  const unsubscribe = clock.subscribe(listener);

  unsubscribe();
  jest.advanceTimersByTime(120_000);

  expect(listener).not.toHaveBeenCalled();
});
