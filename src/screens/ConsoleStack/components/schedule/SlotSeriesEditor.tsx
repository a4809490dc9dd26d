import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../../components/common/Card';
import { Chip } from '../../../../components/common/Chip';
import { Field } from '../../../../components/common/Field';
import { Row } from '../../../../components/common/Row';
import { Screen } from '../../../../components/common/Screen';
import { showToast } from '../../../../components/common/toast';
import { useDiscardGuard } from '../../../../hooks/useDiscardGuard';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useZodForm } from '../../../../hooks/useZodForm';
import { createSlots } from '../../../../services/api/generated/api';
import type { PracticeDetail, SlotCreate } from '../../../../services/api/generated/api.schemas';
import { useDevice } from '../../../../services/device/DeviceContext';
import { getBerlinDate } from '../../../../shared/domain/berlinTime';
import { addDays, WEEKDAYS } from '../../../../shared/domain/calendarDate';
import { generateSlots } from '../../../../shared/domain/console/slotGeneration';
import {
  createSlotSeriesSchema,
  DEFAULT_SLOT_MINUTES,
  DEFAULT_TIME_WINDOW,
} from '../../../../shared/domain/console/slotSchemas';
import { useConsoleMutation } from '../../hooks/useConsoleMutation';
import { usePracticeToday } from '../../hooks/usePracticeToday';
import { useSlotPreview } from '../../hooks/useSlotPreview';
import { DateRangeFields } from '../DateRangeFields';
import { SubmitFooter } from '../SubmitFooter';
import { SlotFields } from './SlotFields';
import { SlotPreviewCard } from './SlotPreviewCard';
import { TimeWindowField } from './TimeWindowField';

const DEFAULT_DAY_COUNT = 28;

export function SlotSeriesEditor({ practice }: { practice: PracticeDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWeekday } = useFormatter();
  const today = usePracticeToday();
  const openWeekdays = WEEKDAYS.filter(weekday =>
    practice.hours.some(row => row.weekday === weekday),
  );
  const schema = createSlotSeriesSchema(today);
  const form = useZodForm(schema, {
    from: addDays(today, 1),
    to: addDays(today, DEFAULT_DAY_COUNT),
    weekdays: openWeekdays,
    times: DEFAULT_TIME_WINDOW,
    minutes: DEFAULT_SLOT_MINUTES,
    label: '',
  });
  const { control, formState } = form;
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const preview = useSlotPreview(practice, schema.safeParse(useWatch({ control })).data ?? null);
  const { field: weekdayField } = useController({ control, name: 'weekdays' });
  const { clock } = useDevice();
  const mutation = useConsoleMutation({
    mutationFn: (slots: SlotCreate[]) => createSlots(practice.id, { slots, skipUnavailable: true }),
    onSuccess: ({ createdCount }) =>
      showToast(t('console.series.created', { count: createdCount })),
  });
  const count = preview.result?.createdCount;

  function toggleWeekday(weekday: number): void {
    const isSelected = (candidate: number): boolean => weekdayField.value.includes(candidate);
    weekdayField.onChange(
      WEEKDAYS.filter(candidate => isSelected(candidate) !== (candidate === weekday)),
    );
  }

  const submitForm = form.handleSubmit(series => {
    const { slots } = generateSlots(practice, series, clock.getNow());
    const [firstSlot] = slots;
    if (firstSlot) {
      const params = { date: getBerlinDate(firstSlot.start) };
      mutation.mutate(slots, {
        onSuccess: () =>
          leaveScreen(() => navigation.dispatch(StackActions.popTo('ConsoleSchedule', params))),
      });
    }
  });

  return (
    <Screen
      title={t('console.series.title')}
      footer={
        <SubmitFooter
          label={count ? t('console.series.create', { count }) : t('console.series.title')}
          mutation={mutation}
          hasFieldErrors={Object.keys(formState.errors).length > 0}
          disabled={count === 0}
          disabledReason={preview.isTooLarge ? t('errors.codes.too_many_slots') : undefined}
          onPress={submitForm}
        />
      }
    >
      <SlotPreviewCard preview={preview} />
      <Card>
        <DateRangeFields form={form} />
        <Field label={t('console.series.weekdays')}>
          <Row wrap role="group" aria-label={t('console.series.weekdays')}>
            {openWeekdays.map(weekday => (
              <Chip
                key={weekday}
                role="checkbox"
                label={formatWeekday(weekday, 'short')}
                isSelected={weekdayField.value.includes(weekday)}
                onPress={() => toggleWeekday(weekday)}
              />
            ))}
          </Row>
        </Field>
        <TimeWindowField control={control} name="times" />
      </Card>
      <SlotFields control={control} />
    </Screen>
  );
}
