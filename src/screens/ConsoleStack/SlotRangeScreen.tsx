import { useState, type ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { Column } from '../../components/common/Column';
import { useConfirm } from '../../components/common/ConfirmProvider';
import { Notice } from '../../components/common/Notice';
import { OptionRow } from '../../components/common/OptionRow';
import { Screen } from '../../components/common/Screen';
import { useZodForm } from '../../hooks/useZodForm';
import { joinDetails } from '../../locales/joinDetails';
import type { ScreenProps } from '../../routes/rootStack';
import { cancelSlots, deleteFreeSlots } from '../../services/api/generated/api';
import type { CancellationResult, SlotRange } from '../../services/api/generated/api.schemas';
import { createDateRangeSchema } from '../../shared/domain/console/dateRange';
import {
  createSlotRangeSchema,
  DEFAULT_TIME_WINDOW,
  isInSlotRange,
} from '../../shared/domain/console/slotSchemas';
import { BookingList } from './components/BookingList';
import { DateRangeFields } from './components/DateRangeFields';
import { LabelChoice } from './components/schedule/LabelChoice';
import { TimeWindowField } from './components/schedule/TimeWindowField';
import { SubmitFooter } from './components/SubmitFooter';
import { useConsoleMutation } from './hooks/useConsoleMutation';
import { useLeaveWithToast } from './hooks/useLeaveWithToast';
import { usePracticeId } from './hooks/usePracticeId';
import { usePracticeToday } from './hooks/usePracticeToday';
import { useUpcomingBookings } from './hooks/useUpcomingBookings';

const MODES = ['cancel', 'deleteFree'] as const;

export function SlotRangeScreen({ route }: ScreenProps<'ConsoleSlotRange'>): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const practiceId = usePracticeId();
  const today = usePracticeToday();
  const { date, label = null } = route.params;
  const [mode, setMode] = useState<(typeof MODES)[number]>('cancel');
  const schema = createSlotRangeSchema(today);
  const form = useZodForm(schema, { from: date, to: date, times: DEFAULT_TIME_WINDOW, label });
  const leaveWithToast = useLeaveWithToast(form.formState.isDirty);
  const values = useWatch({ control: form.control });
  const range = schema.safeParse(values).data;
  const bookingQuery = useUpcomingBookings(
    createDateRangeSchema(today).safeParse(values).data ?? null,
  );
  const bookings = range && bookingQuery.data?.filter(booking => isInSlotRange(booking, range));
  const mutation = useConsoleMutation({
    mutationFn: (slotRange: SlotRange) =>
      (mode === 'cancel' ? cancelSlots : deleteFreeSlots)(practiceId, slotRange),
  });

  function describeResult({ deletedSlotCount, cancelledBookingCount }: CancellationResult): string {
    return joinDetails(
      t('console.range.deleted', { count: deletedSlotCount }),
      cancelledBookingCount > 0 && t('console.range.cancelled', { count: cancelledBookingCount }),
    );
  }

  const submitForm = form.handleSubmit(async slotRange => {
    const count = mode === 'cancel' ? (bookings?.length ?? 0) : 0;
    const isConfirmed = await confirm({
      title: count > 0 ? t('console.affected.question', { count }) : t('console.range.question'),
      message: t(`console.range.modes.${mode}.description`),
      confirmLabel: t(count > 0 ? 'console.affected.confirm' : 'common.delete'),
      cancelLabel: t('common.back'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutation.mutate(slotRange, { onSuccess: result => leaveWithToast(describeResult(result)) });
    }
  });

  return (
    <Screen
      title={t('console.range.title')}
      footer={
        <SubmitFooter
          label={t(`console.range.modes.${mode}.submit`)}
          variant="danger"
          mutation={mutation}
          hasFieldErrors={Object.keys(form.formState.errors).length > 0}
          // Nobody should cancel bookings that they have not been shown.
          disabled={mode === 'cancel' && range !== undefined && bookings === undefined}
          onPress={submitForm}
        />
      }
    >
      <Card>
        <Controller
          control={form.control}
          name="label"
          render={({ field }) => <LabelChoice value={field.value} onChange={field.onChange} />}
        />
        <DateRangeFields form={form} />
        <TimeWindowField control={form.control} name="times" />
        {values.from !== values.to && !values.times?.isAllDay && (
          <Notice message={t('console.range.continuous')} />
        )}
      </Card>
      <Card>
        <Column role="radiogroup" aria-label={t('console.range.mode')}>
          {MODES.map(value => (
            <OptionRow
              key={value}
              role="radio"
              label={t(`console.range.modes.${value}.label`)}
              description={t(`console.range.modes.${value}.description`)}
              isChecked={mode === value}
              onPress={() => setMode(value)}
            />
          ))}
        </Column>
      </Card>
      {mode === 'cancel' && range && (
        <BookingList
          query={{ data: bookings, error: bookingQuery.error, refetch: bookingQuery.refetch }}
        />
      )}
    </Screen>
  );
}
