import { z } from 'zod';
import type { Formatter } from '../../../locales/formatter';
import { getLocalDate, WEEKDAYS, type TimeOfDay } from '../../../shared/domain/calendarDate';
import { medicationInputSchema, type Medication } from '../../../shared/domain/diary/medication';
import { getRemainingUnits } from '../../../shared/domain/doses/stock';
import { countTextSchema } from '../../../shared/domain/numberInput';

export type MedicationInput = z.output<typeof medicationInputSchema>;

const fields = medicationInputSchema.shape;

/** The fields of a medication, with its numbers as typed text. */
export const medicationFormSchema = z
  .object({
    ...fields,
    doseTimes: fields.doseTimes.unwrap(),
    weekdays: fields.weekdays.unwrap(),
    unitsPerDose: countTextSchema,
    stock: z.object({ units: countTextSchema, countedAt: z.string() }),
    packSize: countTextSchema,
  })
  .transform((values): unknown => ({
    ...values,
    isReminderEnabled: values.isReminderEnabled && values.doseTimes.length > 0,
    stock: values.stock.units === null ? null : values.stock,
  }))
  .pipe(medicationInputSchema);

export type MedicationFormValues = z.input<typeof medicationFormSchema>;

/**
 * The stock is shown and saved as of `now`. Otherwise a changed schedule would be applied to the
 * days since the last count.
 */
export function createMedicationFormValues(
  medication: Medication | undefined,
  now: Date,
  formatter: Formatter,
): MedicationFormValues {
  const formatCount = (count: number | null | undefined): string =>
    count == null ? '' : formatter.formatNumber(count);
  return {
    name: '',
    dose: '',
    schedule: '',
    rxcui: '',
    doseTimes: [],
    weekdays: WEEKDAYS,
    startDate: getLocalDate(now),
    endDate: null,
    active: true,
    providerId: null,
    providerName: '',
    ...medication,
    isReminderEnabled: medication?.doseTimes.length ? medication.isReminderEnabled : true,
    unitsPerDose: formatCount(medication?.unitsPerDose ?? 1),
    stock: {
      units: formatCount(medication && getRemainingUnits(medication, now)),
      countedAt: now.toISOString(),
    },
    packSize: formatCount(medication?.packSize),
  };
}

const SUGGESTED_DOSE_TIMES = ['08:00', '19:00', '12:00', '22:00'];

/** Returns a usual dose time, or else a full hour, that `doseTimes` does not contain. */
export function suggestDoseTime(doseTimes: readonly TimeOfDay[]): TimeOfDay {
  const fullHours = Array.from({ length: 14 }, (_, index) => `${index + 10}:00`);
  return [...SUGGESTED_DOSE_TIMES, ...fullHours].find(time => !doseTimes.includes(time)) ?? '00:00';
}
