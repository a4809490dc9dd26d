import { render, screen } from '@testing-library/react-native';
import { NativeDatePicker } from './NativeDatePicker';
import { NativePdfViewer } from './NativePdfViewer';

jest.mock('react-native-date-picker', () => 'DatePicker');
jest.mock('react-native-pdf', () => 'Pdf');

test('the date picker opens at the value, in the given UTC offset', () => {
  const value = new Date('1969-07-27T12:00Z');

  render(<NativeDatePicker mode="date" value={value} utcOffsetMinutes={0} language="de" />);

  expect(screen.root.props).toMatchObject({
    open: true,
    date: value,
    timeZoneOffsetInMinutes: 0,
    locale: 'de-DE',
  });
});

test('the PDF viewer reports an unreadable file', () => {
  const onError = jest.fn();
  render(<NativePdfViewer file={{ uri: 'file:///a.pdf' }} label="Form" onError={onError} />);

  screen.UNSAFE_getByType('Pdf').props.onError(new Error('Not a PDF'));

  expect(onError).toHaveBeenCalled();
});
