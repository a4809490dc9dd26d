import { z } from 'zod';
import { createIssueParams, type ValidationMessage } from '../validationMessage';
import { instantSchema, profileRecordFields } from './fields';

export const VITAL_TYPES = ['bp', 'pulse', 'weight', 'glucose', 'temp'] as const;
export type VitalType = (typeof VITAL_TYPES)[number];

export const GLUCOSE_UNITS = ['mg/dL', 'mmol/L'] as const;
export type GlucoseUnit = (typeof GLUCOSE_UNITS)[number];

const VITAL_UNITS = ['mmHg', 'bpm', 'kg', ...GLUCOSE_UNITS, '°C'] as const;
export type VitalUnit = (typeof VITAL_UNITS)[number];

const FIXED_UNITS = { bp: 'mmHg', pulse: 'bpm', weight: 'kg', temp: '°C' } as const;
const MG_DL_PER_MMOL_L = 18.016;

interface ValueRange {
  min: number;
  max: number;
}

/** The inclusive range of `value1`. Each unit belongs to one type. */
export const VITAL_RANGES: Record<VitalUnit, ValueRange> = {
  mmHg: { min: 50, max: 260 },
  bpm: { min: 20, max: 250 },
  kg: { min: 1, max: 400 },
  'mg/dL': { min: 20, max: 600 },
  'mmol/L': { min: 1.1, max: 33.3 },
  '°C': { min: 30, max: 45 },
};
const DIASTOLIC_RANGE: ValueRange = { min: 30, max: 160 };

export function getVitalUnit(type: VitalType, glucoseUnit: GlucoseUnit): VitalUnit {
  return type === 'glucose' ? glucoseUnit : FIXED_UNITS[type];
}

/** Returns the unrounded `value1` in the unit that `getVitalUnit` gives for `glucoseUnit`. */
export function convertReadingValue(
  { type, value1, unit }: Pick<VitalReading, 'type' | 'value1' | 'unit'>,
  glucoseUnit: GlucoseUnit,
): number {
  if (type !== 'glucose' || unit === glucoseUnit) {
    return value1;
  }
  return glucoseUnit === 'mg/dL' ? value1 * MG_DL_PER_MMOL_L : value1 / MG_DL_PER_MMOL_L;
}

function isInRange(value: number, { min, max }: ValueRange): boolean {
  return value >= min && value <= max;
}

const readingFieldsSchema = z.object({
  type: z.enum(VITAL_TYPES),
  value1: z.number(),
  /** The diastolic pressure; null for every other type. */
  value2: z.number().nullable().default(null),
  unit: z.enum(VITAL_UNITS),
  takenAt: instantSchema,
});

export const readingInputSchema = readingFieldsSchema.check(({ value: reading, issues }) => {
  const { type, value1, value2, unit } = reading;
  const addIssue = (field: string, params: ValidationMessage): void => {
    issues.push({ code: 'custom', input: reading, path: [field], params, continue: true });
  };

  if (!GLUCOSE_UNITS.some(glucoseUnit => getVitalUnit(type, glucoseUnit) === unit)) {
    addIssue('unit', createIssueParams('records.validation.unit', { unitLabel: unit }));
    return;
  }
  const range = VITAL_RANGES[unit];
  if (!isInRange(value1, range)) {
    // i18next passes values to Intl.NumberFormat as options, where `unit` has a meaning.
    const values = { ...range, unitLabel: unit };
    addIssue('value1', createIssueParams(`records.validation.range.${type}`, values));
  }
  if (type !== 'bp') {
    if (value2 !== null) {
      addIssue('value2', createIssueParams('common.validation.invalid'));
    }
  } else if (value2 === null || !isInRange(value2, DIASTOLIC_RANGE)) {
    const values = { ...DIASTOLIC_RANGE };
    addIssue('value2', createIssueParams('records.validation.range.diastolic', values));
  } else if (value2 >= value1 && isInRange(value1, range)) {
    addIssue('value2', createIssueParams('records.validation.diastolicBelowSystolic'));
  }
});

export function createReadingInputSchema(now: Date): typeof readingInputSchema {
  // A form's `now` advances once a minute, so the rest of the current minute is accepted.
  const nextMinuteMs = new Date(now).setUTCSeconds(60, 0);
  return readingInputSchema.refine(reading => Date.parse(reading.takenAt) < nextMinuteMs, {
    path: ['takenAt'],
    params: createIssueParams('records.validation.futureTime'),
  });
}

export const readingSchema = readingInputSchema.safeExtend(profileRecordFields);
export type VitalReading = z.output<typeof readingSchema>;
