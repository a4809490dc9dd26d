import type { ReactElement } from 'react';
import DatePicker from 'react-native-date-picker';
import type { DatePickerProps } from '../device/views';

export function NativeDatePicker(props: DatePickerProps): ReactElement {
  return (
    <DatePicker
      modal
      open
      mode={props.mode}
      date={props.value}
      timeZoneOffsetInMinutes={props.utcOffsetMinutes}
      minimumDate={props.minimumDate}
      maximumDate={props.maximumDate}
      // Both locales put the day first and have a 24-hour clock, as the rest of the app does.
      locale={props.language === 'de' ? 'de-DE' : 'en-GB'}
      is24hourSource="locale"
      theme={props.colorScheme}
      title={props.title}
      confirmText={props.confirmLabel}
      cancelText={props.cancelLabel}
      onConfirm={props.onConfirm}
      onCancel={props.onCancel}
    />
  );
}
