import type { LocalFile } from './Files';

/** A modal picker that shows `value` in the given UTC offset. */
export interface DatePickerProps {
  mode: 'date' | 'time' | 'datetime';
  value: Date;
  utcOffsetMinutes: number;
  minimumDate?: Date;
  maximumDate?: Date;
  language: string;
  colorScheme: 'light' | 'dark';
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** Fills its parent. */
export interface PdfViewerProps {
  file: LocalFile;
  label: string;
  onError: () => void;
}
