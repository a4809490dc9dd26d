import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { Field } from '../../components/common/Field';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { useZodForm } from '../../hooks/useZodForm';
import type { ScreenProps } from '../../routes/rootStack';
import { createAbsence, deleteAbsence, updateAbsence } from '../../services/api/generated/api';
import type { AbsenceInput, AbsenceResponse } from '../../services/api/generated/api.schemas';
import type { CalendarDate } from '../../shared/domain/calendarDate';
import {
  ABSENCE_REASONS,
  createAbsenceSchema,
  type AbsenceValues,
} from '../../shared/domain/console/absenceSchema';
import { createDateRangeSchema } from '../../shared/domain/console/dateRange';
import { CoverCard } from './components/absences/CoverCard';
import { BookingList } from './components/BookingList';
import { ConfirmDeleteButton } from './components/ConfirmDeleteButton';
import { DateRangeFields } from './components/DateRangeFields';
import { SubmitFooter } from './components/SubmitFooter';
import { useBookingCancellationOffer } from './hooks/useBookingCancellationOffer';
import { useConsoleMutation } from './hooks/useConsoleMutation';
import { useLeaveWithToast } from './hooks/useLeaveWithToast';
import { usePracticeId } from './hooks/usePracticeId';
import { usePracticeToday } from './hooks/usePracticeToday';
import { useUpcomingBookings } from './hooks/useUpcomingBookings';

function getAbsenceValues(
  absence: AbsenceResponse | undefined,
  today: CalendarDate,
): AbsenceValues {
  return {
    from: absence?.from ?? today,
    to: absence?.to ?? today,
    reason: absence?.reason ?? 'holiday',
    cover: absence?.cover ? { id: absence.cover.id, name: absence.cover.name } : null,
    coverText: absence?.coverText ?? '',
  };
}

export function AbsenceEditorScreen({
  navigation,
  route,
}: ScreenProps<'ConsoleAbsenceEditor'>): ReactElement {
  const { t } = useTranslation();
  const practiceId = usePracticeId();
  const today = usePracticeToday();
  const absence = route.params?.absence;
  const form = useZodForm(createAbsenceSchema(practiceId, today), getAbsenceValues(absence, today));
  const { control, formState } = form;
  const leaveWithToast = useLeaveWithToast(formState.isDirty);
  const [from, to] = useWatch({ control, name: ['from', 'to'] });
  const range = createDateRangeSchema(today).safeParse({ from, to }).data ?? null;
  const bookingQuery = useUpcomingBookings(range);
  const offerCancellation = useBookingCancellationOffer();

  const mutation = useConsoleMutation({
    mutationFn: async (input: AbsenceInput) => {
      const savedAbsence = await (absence
        ? updateAbsence(practiceId, absence.id, input)
        : createAbsence(practiceId, input));
      // If cancelling fails, the next attempt updates this absence instead of adding another.
      navigation.setParams({ absence: savedAbsence });
      return offerCancellation(savedAbsence);
    },
  });

  const submitForm = form.handleSubmit(input =>
    mutation.mutate(input, {
      onSuccess: count =>
        leaveWithToast(
          count > 0
            ? t('console.absences.savedAndCancelled', { count })
            : t('console.absences.saved'),
        ),
    }),
  );

  return (
    <Screen
      title={t(absence ? 'console.absences.edit' : 'console.absences.new')}
      footer={
        <SubmitFooter
          label={t('common.save')}
          mutation={mutation}
          hasFieldErrors={Object.keys(formState.errors).length > 0}
          onPress={submitForm}
        />
      }
    >
      <Card>
        <Controller
          control={control}
          name="reason"
          render={({ field }) => (
            <Field label={t('console.absences.reason')} hint={t('console.absences.reasonHint')}>
              <SegmentedControl
                label={t('console.absences.reason')}
                options={ABSENCE_REASONS.map(value => ({
                  value,
                  label: t(`console.absences.reasons.${value}`),
                }))}
                value={field.value}
                onChange={field.onChange}
              />
            </Field>
          )}
        />
        <DateRangeFields form={form} />
        <Notice
          message={t('console.absences.wholePractice')}
          action={{
            label: t('console.range.title'),
            onPress: () => navigation.navigate('ConsoleSlotRange', { date: range?.from ?? today }),
          }}
        />
      </Card>
      <CoverCard control={control} range={range} />
      {range && <BookingList query={bookingQuery} />}
      {absence && (
        <ConfirmDeleteButton
          subject="absences"
          onDelete={() => deleteAbsence(practiceId, absence.id)}
          onDeleted={leaveWithToast}
        />
      )}
    </Screen>
  );
}
