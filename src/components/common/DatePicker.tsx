import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../services/device/DeviceContext';
import { useTheme } from '../../styles/ThemeContext';

interface DatePickerProps {
  mode: 'date' | 'time' | 'datetime';
  title: string;
  /** A wall-clock time as `YYYY-MM-DDTHH:mm`. */
  value: string;
  onChange: (value: string) => void;
  onClose: () => void;
}

/** The device's picker, run in UTC so that no time zone can shift the wall-clock value. */
export function DatePicker({
  mode,
  title,
  value,
  onChange,
  onClose,
}: DatePickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { colorScheme } = useTheme();
  const device = useDevice();
  return (
    <device.DatePicker
      mode={mode}
      title={title}
      value={new Date(`${value}:00Z`)}
      utcOffsetMinutes={0}
      language={i18n.language}
      colorScheme={colorScheme}
      confirmLabel={t('common.done')}
      cancelLabel={t('common.cancel')}
      onConfirm={date => {
        onClose();
        onChange(date.toISOString().slice(0, 16));
      }}
      onCancel={onClose}
    />
  );
}
