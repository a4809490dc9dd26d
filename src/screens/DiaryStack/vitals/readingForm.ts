import { z } from 'zod';
import type { Formatter } from '../../../locales/formatter';
import {
  createReadingInputSchema,
  readingInputSchema,
  type VitalReading,
} from '../../../shared/domain/diary/vitalReading';
import { decimalTextSchema } from '../../../shared/domain/numberInput';

type ReadingInput = z.output<typeof readingInputSchema>;

/** The fields of a reading, with its values as typed text. */
export interface ReadingFormValues extends Omit<ReadingInput, 'value1' | 'value2'> {
  value1: string;
  value2: string;
}

// An imported value may have many decimals, and editing its time must not round it.
const MAX_FRACTION_DIGITS = 20;

export function createReadingFormSchema(now: Date): z.ZodType<ReadingInput, ReadingFormValues> {
  return z
    .object({ ...readingInputSchema.shape, value1: decimalTextSchema, value2: decimalTextSchema })
    .transform((values): unknown => values)
    .pipe(createReadingInputSchema(now));
}

export function convertReadingToFormValues(
  { type, unit, value1, value2, takenAt }: VitalReading,
  formatter: Formatter,
): ReadingFormValues {
  const formatValue = (value: number | null): string =>
    value === null ? '' : formatter.formatNumber(value, MAX_FRACTION_DIGITS);
  return { type, unit, takenAt, value1: formatValue(value1), value2: formatValue(value2) };
}
