import { z } from 'zod';
import { WEEKDAYS, type CalendarDate, type TimeOfDay } from '../calendarDate';
import { createIssueParams } from '../validationMessage';
import {
  calendarDateSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
  instantSchema,
  profileRecordFields,
  providerReferenceFields,
  TEXT_LIMITS,
  timeOfDaySchema,
  weekdaySchema,
} from './fields';

export const MAX_DOSE_TIME_COUNT = 12;

export const stockUnitsSchema = z.number().min(0).max(100_000);

function sortDistinct<Value extends string | number>(values: Value[]): Value[] {
  return [...new Set(values)].sort();
}

export const medicationInputSchema = z
  .object({
    name: createRequiredTextSchema(TEXT_LIMITS.line),
    rxcui: createOptionalTextSchema(TEXT_LIMITS.short),
    /** The strength, such as "5 mg". */
    dose: createOptionalTextSchema(TEXT_LIMITS.short),
    schedule: createOptionalTextSchema(TEXT_LIMITS.line),
    /** In the device's time zone. Empty for a medication that is taken as needed. */
    doseTimes: z
      .array(timeOfDaySchema)
      .max(MAX_DOSE_TIME_COUNT)
      .overwrite(sortDistinct)
      .default([]),
    weekdays: z
      .array(weekdaySchema)
      .overwrite(sortDistinct)
      .refine(weekdays => weekdays.length > 0, {
        params: createIssueParams('records.validation.weekdayRequired'),
      })
      .default(WEEKDAYS),
    startDate: calendarDateSchema,
    endDate: calendarDateSchema.nullable().default(null),
    active: z.boolean().default(true),
    isReminderEnabled: z.boolean().default(false),
    ...providerReferenceFields,
    unitsPerDose: z
      .number()
      .max(1000)
      .refine(units => units > 0 && Number.isInteger(units * 2), {
        params: createIssueParams('records.validation.halfUnits'),
      })
      .default(1),
    stock: z.object({ units: stockUnitsSchema, countedAt: instantSchema }).nullable().default(null),
    packSize: stockUnitsSchema.min(1).nullable().default(null),
    /** The last prescription request, until it fails, is withdrawn or a new pack is added. */
    refillRequestId: idSchema.nullable().default(null),
    refillRequestedAt: instantSchema.nullable().default(null),
  })
  .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
    path: ['endDate'],
    params: createIssueParams('records.validation.endBeforeStart'),
  });

export const medicationSchema = medicationInputSchema.safeExtend(profileRecordFields);
export type Medication = z.output<typeof medicationSchema>;

/** "Ramipril 5 mg" */
export function getMedicationLabel({ name, dose }: Pick<Medication, 'name' | 'dose'>): string {
  return `${name} ${dose}`.trim();
}

export function isMedicationCurrent(medication: Medication, date: CalendarDate): boolean {
  const { active, startDate, endDate } = medication;
  return active && startDate <= date && (endDate === null || date <= endDate);
}

/** A scheduled dose that the user marked. `date` and `time` are those of the schedule. */
export const doseSchema = z.object({
  ...profileRecordFields,
  medicationId: idSchema,
  date: calendarDateSchema,
  time: timeOfDaySchema,
  status: z.enum(['taken', 'skipped']),
  recordedAt: instantSchema,
});
export type Dose = z.output<typeof doseSchema>;

/** Marking a dose again replaces its record. */
export function getDoseId(medicationId: string, date: CalendarDate, time: TimeOfDay): string {
  return `${medicationId}/${date}T${time}`;
}
