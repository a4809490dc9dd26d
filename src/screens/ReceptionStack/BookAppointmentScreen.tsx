import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { usePractice } from '../../hooks/usePractice';
import type { ScreenProps } from '../../routes/rootStack';
import { hasErrorCode } from '../../services/api/ApiError';
import type { SlotResponse } from '../../services/api/generated/api.schemas';
import { getPatientDetails } from '../../shared/domain/reception/patient';
import { BookingConfirmation } from './components/BookingConfirmation';
import { BookingFooter } from './components/BookingFooter';
import { BookingPatientCard } from './components/BookingPatientCard';
import { DisclosureCard } from './components/DisclosureCard';
import { PracticePlaceholder } from './components/PracticePlaceholder';
import { SlotPicker } from './components/SlotPicker';
import { useBookingForm } from './hooks/useBookingForm';
import { useSlotSelection } from './hooks/useSlotSelection';

export function BookAppointmentScreen({ route }: ScreenProps<'BookAppointment'>): ReactElement {
  const { t } = useTranslation();
  const { practiceId } = route.params;
  const { practice, ...practiceStatus } = usePractice(practiceId);
  const selection = useSlotSelection(practiceId);
  const { form, result, error, clearError, submitBooking } = useBookingForm();
  const input = form.watch();

  if (practice === null) {
    return <PracticePlaceholder title={t('reception.booking.title')} {...practiceStatus} />;
  }
  if (result !== null) {
    return <BookingConfirmation practice={practice} result={result} patient={input} />;
  }

  const confirmSlot = async (slot: SlotResponse): Promise<void> => {
    await submitBooking(practice, slot);
    // If the slot was refused, this takes it off the screen.
    await selection.refetchSlots();
  };
  const canBook =
    selection.date !== undefined && !hasErrorCode(selection.daysQuery.error, 'feature_disabled');

  return (
    <FormProvider {...form}>
      <Screen
        title={t('reception.booking.title')}
        onRefresh={selection.refetchSlots}
        footer={
          canBook && (
            <BookingFooter
              selection={selection}
              error={error}
              isFeatureEnabled={practice.features.booking}
              onConfirm={confirmSlot}
            />
          )
        }
      >
        {canBook && <BookingPatientCard practice={practice} />}
        <SlotPicker practice={practice} selection={selection} onChange={clearError} />
        {canBook && <DisclosureCard content={getPatientDetails(input)} />}
      </Screen>
    </FormProvider>
  );
}
