import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card';
import { FormSwitchRow } from '../../../components/common/FormSwitchRow';
import { FormTextField } from '../../../components/common/FormTextField';
import { ListCard } from '../../../components/common/ListCard';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNow } from '../../../hooks/useNow';
import { useZodForm } from '../../../hooks/useZodForm';
import type { ScreenProps } from '../../../routes/rootStack';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { requestReminderPermission } from '../../../shared/redux/reminders/reminderThunks';
import { RecordFormScreen } from '../components/RecordFormScreen';
import { useRecordEditor } from '../hooks/useRecordEditor';
import {
  createMedicationFormValues,
  medicationFormSchema,
  type MedicationInput,
} from './medicationForm';
import { PeriodSection } from './PeriodSection';
import { RefillSection } from './RefillSection';
import { ScheduleSection } from './ScheduleSection';

export function MedicationFormScreen({
  route,
  navigation,
}: ScreenProps<'MedicationForm'>): ReactElement {
  const { profileId, medicationId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const editor = useRecordEditor('medications', medicationId);
  const defaults = createMedicationFormValues(editor.record, useNow(), useFormatter());
  const form = useZodForm(medicationFormSchema, defaults);
  const { control } = form;

  async function saveMedication(input: MedicationInput): Promise<void> {
    await editor.saveInput({ ...input, profileId });
    if (input.isReminderEnabled) {
      void dispatch(requestReminderPermission());
    }
  }

  function leaveDeletedMedication(): void {
    const isAboveDetail = navigation.getState().routes.at(-2)?.name === 'MedicationDetail';
    navigation.pop(isAboveDetail ? 2 : 1);
  }

  return (
    <RecordFormScreen
      title={t(medicationId ? 'diary.medications.edit' : 'diary.medications.add')}
      profileId={profileId}
      editor={editor}
      form={form}
      onSave={saveMedication}
      deleteLabel={t('diary.medications.delete')}
      onDeleted={leaveDeletedMedication}
    >
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t('diary.medications.name')}
          placeholder={t('diary.medications.nameExample')}
          autoCorrect={false}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('dose')}
        />
        <FormTextField
          control={control}
          name="dose"
          label={t('diary.medications.strength')}
          placeholder={t('diary.medications.strengthExample')}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('schedule')}
          isOptional
        />
        <FormTextField
          control={control}
          name="schedule"
          label={t('diary.medications.instructions')}
          placeholder={t('diary.medications.instructionsExample')}
          isOptional
        />
      </Card>
      {editor.record && (
        <ListCard>
          <FormSwitchRow
            control={control}
            name="active"
            label={t('diary.medications.active')}
            description={t('diary.medications.activeHint')}
          />
        </ListCard>
      )}
      <ScheduleSection />
      <RefillSection />
      <PeriodSection />
    </RecordFormScreen>
  );
}
