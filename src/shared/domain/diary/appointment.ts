import { z } from 'zod';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
  instantSchema,
  profileRecordFields,
  providerReferenceFields,
  TEXT_LIMITS,
} from './fields';

const DAY_MINUTES = 24 * 60;
const durationMinutesSchema = z.int().min(1).max(DAY_MINUTES);

export const appointmentInputSchema = z.object({
  title: createRequiredTextSchema(TEXT_LIMITS.line),
  start: instantSchema,
  minutes: durationMinutesSchema.nullable().default(null),
  ...providerReferenceFields,
  notes: createOptionalTextSchema(TEXT_LIMITS.paragraph),
  /** Null turns the reminder off. */
  reminderMinutesBefore: z
    .int()
    .min(0)
    .max(30 * DAY_MINUTES)
    .nullable()
    .default(null),
});

export const appointmentSchema = appointmentInputSchema.extend({
  ...profileRecordFields,
  source: z.enum(['manual', 'booked']).default('manual'),
  bookingId: idSchema.nullable().default(null),
  practiceId: idSchema.nullable().default(null),
  /** Null unless the appointment is cancelled. */
  cancelledBy: z.enum(['patient', 'practice']).nullable().default(null),
});
export type Appointment = z.output<typeof appointmentSchema>;

/** Stored before a booking is sent, so that it can be reconciled. `id` is the booking's id. */
export const pendingBookingSchema = z.object({
  ...profileRecordFields,
  ...providerReferenceFields,
  practiceId: idSchema,
  slotId: idSchema,
  start: instantSchema,
  minutes: durationMinutesSchema,
  createdAt: instantSchema,
});
