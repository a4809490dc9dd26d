import type { Control } from 'react-hook-form';
import type { z } from 'zod';
import { providerInputSchema } from '../../shared/domain/diary/savedProvider';
import { hourRangesSchema } from '../../shared/domain/practice/weeklyHours';

export const providerFormSchema = providerInputSchema.extend({ hours: hourRangesSchema });

export type ProviderFormOutput = z.output<typeof providerFormSchema>;

export type ProviderFormControl = Control<
  z.input<typeof providerFormSchema>,
  unknown,
  ProviderFormOutput
>;
