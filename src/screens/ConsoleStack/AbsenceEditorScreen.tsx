import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { Field } from '../../components/common/Field';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import type { ScreenProps } from '../../routes/rootStack';
import {
  createAbsence,
  deleteAbsence,
  getPractice,
  updateAbsence,
} from '../../services/api/generated/api';
import type { AbsenceResponse, AbsenceUpdate } from '../../services/api/generated/api.schemas';
import type { CalendarDate } from '../../shared/domain/calendarDate';
import {
  ABSENCE_REASONS,
  createAbsenceSchema,
  type AbsenceValues,
} from '../../shared/domain/console/absenceSchema';
import { createDateRangeSchema } from '../../shared/domain/console/dateRange';
import { AbsenceChanges } from './components/absences/AbsenceChanges';
import { CoverCard } from './components/absences/CoverCard';
import { BookingList } from './components/BookingList';
import { ConfirmDeleteButton } from './components/ConfirmDeleteButton';
import { ConflictSheet } from './components/ConflictSheet';
import { DateRangeFields } from './components/DateRangeFields';
import { VersionedFormFooter } from './components/VersionedFormFooter';
import { useBookingCancellationOffer } from './hooks/useBookingCancellationOffer';
import { usePracticeId } from './hooks/usePracticeId';
import { usePracticeToday } from './hooks/usePracticeToday';
import { useUpcomingBookings } from './hooks/useUpcomingBookings';
import { useVersionedForm } from './hooks/useVersionedForm';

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
  const offerCancellation = useBookingCancellationOffer();

  async function saveAbsence({ version, ...input }: AbsenceUpdate): Promise<string> {
    const savedAbsence = await (absence
      ? updateAbsence(practiceId, absence.id, { ...input, version })
      : createAbsence(practiceId, input));
    // If cancelling fails, the next attempt updates this absence instead of adding another.
    navigation.setParams({ absence: savedAbsence });
    const count = await offerCancellation(savedAbsence);
    return count > 0
      ? t('console.absences.savedAndCancelled', { count })
      : t('console.absences.saved');
  }

  const editor = useVersionedForm({
    item: absence,
    fetchItem: async () =>
      (await getPractice(practiceId)).absences.find(({ id }) => id === absence?.id),
    schema: createAbsenceSchema(practiceId, today),
    getValues: item => getAbsenceValues(item, today),
    save: saveAbsence,
  });
  const { form, leaveWithToast } = editor;
  const { control } = form;
  const [from, to] = useWatch({ control, name: ['from', 'to'] });
  const range = createDateRangeSchema(today).safeParse({ from, to }).data ?? null;
  const bookingQuery = useUpcomingBookings(range);

  return (
    <Screen
      title={t(absence ? 'console.absences.edit' : 'console.absences.new')}
      footer={<VersionedFormFooter editor={editor} />}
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
      <ConflictSheet
        editor={editor}
        renderChanges={conflict => <AbsenceChanges conflict={conflict} />}
      />
    </Screen>
  );
}
