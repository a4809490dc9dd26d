import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../components/common/ConfirmProvider';
import { markGermanTime } from '../../../components/Providers/describeProvider';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNow } from '../../../hooks/useNow';
import { useZodForm } from '../../../hooks/useZodForm';
import type { SlotResponse } from '../../../services/api/generated/api.schemas';
import { createId } from '../../../shared/domain/createId';
import { findOverlappingAppointment } from '../../../shared/domain/reception/bookedAppointment';
import {
  createBookingSchema,
  createPatientInput,
  findInitialProfile,
  getPatientDetails,
  type BookingInput,
  type PatientInput,
} from '../../../shared/domain/reception/patient';
import { bookSlot, type BookingOrder } from '../../../shared/redux/bookings/bookingThunks';
import {
  selectProfileRecords,
  selectProfiles,
  selectProviderName,
  selectRecord,
} from '../../../shared/redux/diary/selectors';
import { useAppSelector, useAppStore } from '../../../shared/redux/hooks';
import { useSubmission } from './useSubmission';

export interface BookingResult {
  start: string;
  minutes: number | null;
  label?: string;
  isInDiary: boolean;
}

interface BookingForm {
  form: UseFormReturn<PatientInput, unknown, BookingInput>;
  /** Null until a slot is booked. */
  result: BookingResult | null;
  error: unknown;
  clearError(): void;
  submitBooking(practice: BookingOrder['practice'], slot: SlotResponse): Promise<void>;
}

export function useBookingForm(): BookingForm {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const now = useNow();
  const confirm = useConfirm();
  const store = useAppStore();
  const profiles = useAppSelector(selectProfiles);
  const form = useZodForm(
    createBookingSchema(now),
    createPatientInput(findInitialProfile(profiles)),
  );
  const { error, clearError, runSubmission } = useSubmission({ hasHealthData: true });

  // Every attempt uses the same id, so that a repeat after a timeout books no second slot.
  const [bookingId] = useState(() => createId());
  const [bookedSlot, setBookedSlot] = useState<SlotResponse>();
  // The appointment also appears when the reply is lost and reconciliation finds the booking.
  const appointment = useAppSelector(state => selectRecord(state, 'appointments', bookingId));
  const booked = appointment ?? bookedSlot;
  useDiscardGuard(form.formState.isDirty && !booked);

  async function confirmOverlap(profileId: string, slot: SlotResponse): Promise<boolean> {
    const state = store.getState();
    const appointments = selectProfileRecords(state, 'appointments', profileId);
    const other = findOverlappingAppointment(appointments, slot);
    if (other === undefined) {
      return true;
    }
    const title = [other.title, selectProviderName(state, other)].filter(Boolean).join(', ');
    return confirm({
      title: t('reception.booking.overlap.title'),
      message: t('reception.booking.overlap.message', {
        title,
        time: markGermanTime(formatDateTime(other.start, now, 'berlin'), now),
      }),
      confirmLabel: t('reception.booking.overlap.confirm'),
      cancelLabel: t('reception.booking.overlap.cancel'),
    });
  }

  return {
    form,
    result: booked
      ? {
          start: booked.start,
          minutes: booked.minutes,
          label: bookedSlot?.label,
          isInDiary: appointment !== undefined,
        }
      : null,
    error,
    clearError,
    submitBooking: (practice, slot) =>
      form.handleSubmit(async input => {
        if (await confirmOverlap(input.profileId, slot)) {
          await runSubmission(async () => {
            const body = { id: bookingId, ...getPatientDetails(input) };
            await store.dispatch(bookSlot({ practice, slot, profileId: input.profileId, body }));
            setBookedSlot(slot);
          });
        }
      })(),
  };
}
