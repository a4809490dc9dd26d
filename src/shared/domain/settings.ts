import { z } from 'zod';
import { GLUCOSE_UNITS } from './diary/vitalReading';

/** Every field has a default, so that settings and backups of earlier releases stay readable. */
export const settingsSchema = z.object({
  language: z.enum(['system', 'de', 'en']).default('system'),
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  glucoseUnit: z.enum(GLUCOSE_UNITS).default('mg/dL'),
  /** Lets notifications name practices, people, medications and replies. */
  showNotificationDetails: z.boolean().default(false),
});

export type Settings = z.output<typeof settingsSchema>;
