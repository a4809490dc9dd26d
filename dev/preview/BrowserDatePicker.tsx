import { useState, type ReactElement } from 'react';
import { BottomSheet } from '../../src/components/common/BottomSheet';
import { Button } from '../../src/components/common/Button';
import type { DatePickerProps } from '../../src/services/device/views';
import { MINUTE_MS } from '../../src/shared/domain/durations';

/** The input type of each mode, and the part of `YYYY-MM-DDTHH:mm` that it edits. */
const INPUTS = {
  date: { type: 'date', start: 0, end: 10 },
  time: { type: 'time', start: 11, end: 16 },
  datetime: { type: 'datetime-local', start: 0, end: 16 },
};

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  const { type, start, end } = INPUTS[props.mode];
  const offsetMs = props.utcOffsetMinutes * MINUTE_MS;
  const initialText = new Date(props.value.getTime() + offsetMs).toISOString();
  const [text, setText] = useState(initialText.slice(start, end));
  const pickedTime = Date.parse(initialText.slice(0, start) + text + initialText.slice(end));
  return (
    <BottomSheet title={props.title} onClose={props.onCancel}>
      <input
        type={type}
        aria-label={props.title}
        data-testid="date-picker"
        value={text}
        onChange={event => setText(event.target.value)}
        style={{ font: '20px Cairo-Regular', padding: 8, colorScheme: props.colorScheme }}
      />
      <Button
        label={props.confirmLabel}
        disabled={Number.isNaN(pickedTime)}
        onPress={() => props.onConfirm(new Date(pickedTime - offsetMs))}
      />
    </BottomSheet>
  );
}
