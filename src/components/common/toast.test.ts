import Toast from 'react-native-toast-message';
import { hideToast, resumeToast, showToast } from './toast';

const show = jest.spyOn(Toast, 'show');

beforeEach(() => {
  jest.useFakeTimers();
  showToast('Saved');
});

afterEach(() => {
  show.mockClear();
  jest.useRealTimers();
});

test('a toast resumes for its remaining time', () => {
  jest.advanceTimersByTime(1000);

  resumeToast();

  expect(show).toHaveBeenLastCalledWith(
    expect.objectContaining({ text1: 'Saved', visibilityTime: 2000 }),
  );
});

test('an expired toast does not resume', () => {
  jest.advanceTimersByTime(3000);

  resumeToast();

  expect(show).toHaveBeenCalledTimes(1);
});

test('a toast that the user dismissed does not resume', () => {
  show.mock.lastCall[0].onHide();

  resumeToast();

  expect(show).toHaveBeenCalledTimes(1);
});

test('a toast that the app lock hid does not resume', () => {
  hideToast();

  resumeToast();

  expect(show).toHaveBeenCalledTimes(1);
});
