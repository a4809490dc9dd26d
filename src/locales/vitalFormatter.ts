import type { VitalUnit } from '../shared/domain/diary/vitalReading';
import type { Formatter } from './formatter';

const FRACTION_DIGITS: Record<VitalUnit, number> = {
  mmHg: 0,
  bpm: 0,
  kg: 2,
  'mg/dL': 0,
  'mmol/L': 1,
  '°C': 2,
};

/** "128/82" or "68.4" */
export function formatVitalValues(
  values: readonly number[],
  unit: VitalUnit,
  formatter: Formatter,
): string {
  return values.map(value => formatter.formatNumber(value, FRACTION_DIGITS[unit])).join('/');
}

export function formatVitalUnit(unit: VitalUnit, { language }: Formatter): string {
  return unit === 'bpm' && language === 'de' ? '/min' : unit;
}
