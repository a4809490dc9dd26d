import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { FormDateField } from '../../components/common/FormDateField';
import { Grid } from '../../components/common/Grid';
import { Screen } from '../../components/common/Screen';
import { TimeField } from '../../components/common/TimeField';
import { showToast } from '../../components/common/toast';
import { GermanTimeFootnote } from '../../components/Providers/GermanTimeFootnote';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useZodForm } from '../../hooks/useZodForm';
import type { ScreenProps } from '../../routes/rootStack';
import { createSlots } from '../../services/api/generated/api';
import type { SlotCreate } from '../../services/api/generated/api.schemas';
import { getBerlinDate } from '../../shared/domain/berlinTime';
import {
  createSingleSlotSchema,
  DEFAULT_SLOT_MINUTES,
} from '../../shared/domain/console/slotSchemas';
import { SlotFields } from './components/schedule/SlotFields';
import { SubmitFooter } from './components/SubmitFooter';
import { useConsoleMutation } from './hooks/useConsoleMutation';
import { usePracticeId } from './hooks/usePracticeId';
import { usePracticeToday } from './hooks/usePracticeToday';

export function SingleSlotScreen({
  navigation,
  route,
}: ScreenProps<'ConsoleSingleSlot'>): ReactElement {
  const { t } = useTranslation();
  const practiceId = usePracticeId();
  const form = useZodForm(createSingleSlotSchema(usePracticeToday()), {
    date: route.params.date,
    time: '12:00',
    minutes: DEFAULT_SLOT_MINUTES,
    label: '',
  });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const mutation = useConsoleMutation({
    mutationFn: (slot: SlotCreate) => createSlots(practiceId, { slots: [slot] }),
    onSuccess: () => showToast(t('console.series.created', { count: 1 })),
  });
  const submitForm = form.handleSubmit(slot =>
    mutation.mutate(slot, {
      onSuccess: () =>
        leaveScreen(() => navigation.popTo('ConsoleSchedule', { date: getBerlinDate(slot.start) })),
    }),
  );
  return (
    <Screen
      title={t('console.singleSlot.title')}
      footer={
        <SubmitFooter
          label={t('console.singleSlot.add')}
          mutation={mutation}
          onPress={submitForm}
        />
      }
    >
      <Card>
        <Grid>
          <FormDateField control={form.control} name="date" label={t('console.singleSlot.date')} />
          <Controller
            control={form.control}
            name="time"
            render={({ field }) => (
              <TimeField
                label={t('console.singleSlot.time')}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </Grid>
        <GermanTimeFootnote />
      </Card>
      <SlotFields control={form.control} />
    </Screen>
  );
}
