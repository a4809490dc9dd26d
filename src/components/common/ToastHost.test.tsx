import { act, render, screen, within } from '@testing-library/react-native';
import { View } from 'react-native';
import '../../locales/i18n';
import { BottomSheet } from './BottomSheet';
import { hideToast, showErrorToast } from './toast';
import { ToastHost } from './ToastHost';

function TestScreen({ hasSheet = false }) {
  return (
    <View>
      {hasSheet && (
        <BottomSheet title="Sheet" onClose={jest.fn()}>
          <View />
        </BottomSheet>
      )}
      <ToastHost />
    </View>
  );
}

function showError() {
  act(() => showErrorToast('Not saved'));
}

function queryToastInSheet() {
  return within(screen.getByLabelText('Sheet')).queryByText('Not saved');
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  act(hideToast);
  jest.useRealTimers();
});

test('a toast appears in the open sheet, also after its screen has rendered again', () => {
  render(<TestScreen hasSheet />);
  screen.rerender(<TestScreen hasSheet />);

  showError();

  expect(queryToastInSheet()).toBeOnTheScreen();
});

test('a toast moves into a sheet that opens above it', () => {
  render(<TestScreen />);
  showError();

  screen.rerender(<TestScreen hasSheet />);

  expect(queryToastInSheet()).toBeOnTheScreen();
});

test('a toast moves to the screen when its sheet closes', () => {
  render(<TestScreen hasSheet />);
  showError();

  screen.rerender(<TestScreen />);

  expect(screen.getByText('Not saved')).toBeOnTheScreen();
});
