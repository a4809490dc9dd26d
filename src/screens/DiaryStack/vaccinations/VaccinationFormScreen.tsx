import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Card } from '../../../components/common/Card';
import { FormDateField } from '../../../components/common/FormDateField';
import { FormSwitchRow } from '../../../components/common/FormSwitchRow';
import { FormTextField } from '../../../components/common/FormTextField';
import { SuggestionChips } from '../../../components/common/SuggestionChips';
import { useNow } from '../../../hooks/useNow';
import { useZodForm } from '../../../hooks/useZodForm';
import type { ScreenProps } from '../../../routes/rootStack';
import { CALENDAR_DATE_FORMAT, getLocalDate } from '../../../shared/domain/calendarDate';
import { calendarDateSchema } from '../../../shared/domain/diary/fields';
import {
  createVaccinationInputSchema,
  vaccinationInputSchema,
} from '../../../shared/domain/diary/vaccination';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { requestReminderPermission } from '../../../shared/redux/reminders/reminderThunks';
import { RecordFormScreen } from '../components/RecordFormScreen';
import { useRecordEditor } from '../hooks/useRecordEditor';

const COMMON_VACCINES = [
  'influenza',
  'covid',
  'tetanus',
  'tbe',
  'pneumococci',
  'shingles',
] as const;
const INTERVAL_YEARS = [1, 5, 10];

export function VaccinationFormScreen({ route }: ScreenProps<'VaccinationForm'>): ReactElement {
  const { profileId, vaccinationId } = route.params;
  const { t } = useTranslation();
  const now = useNow();
  const dispatch = useAppDispatch();
  const editor = useRecordEditor('vaccinations', vaccinationId);
  const form = useZodForm(
    createVaccinationInputSchema(now),
    editor.record ?? {
      vaccine: route.params.vaccine ?? '',
      date: getLocalDate(now),
      batch: '',
      nextDue: null,
      isReminderEnabled: true,
    },
  );
  const { control } = form;
  const [vaccine, date, nextDue] = form.watch(['vaccine', 'date', 'nextDue']);

  function fillField(name: 'vaccine' | 'nextDue', value: string): void {
    form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
  }

  async function saveVaccination(input: z.output<typeof vaccinationInputSchema>): Promise<void> {
    await editor.saveInput({ ...input, profileId });
    if (input.isReminderEnabled && input.nextDue !== null) {
      void dispatch(requestReminderPermission());
    }
  }

  return (
    <RecordFormScreen
      title={t(vaccinationId ? 'diary.vaccinations.edit' : 'diary.vaccinations.add')}
      profileId={profileId}
      editor={editor}
      form={form}
      onSave={saveVaccination}
      deleteLabel={t('diary.vaccinations.delete')}
    >
      <Card>
        <FormTextField control={control} name="vaccine" label={t('diary.vaccinations.vaccine')} />
        {vaccine === '' && (
          <SuggestionChips
            options={COMMON_VACCINES.map(key => t(`diary.vaccinations.common.${key}`)).map(
              name => ({ value: name, label: name }),
            )}
            onSelect={value => fillField('vaccine', value)}
          />
        )}
        <FormDateField control={control} name="date" label={t('diary.vaccinations.date')} />
        <FormTextField
          control={control}
          name="batch"
          label={t('diary.vaccinations.batch')}
          hint={t('diary.vaccinations.batchHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          isOptional
        />
      </Card>
      <Card>
        <FormDateField
          control={control}
          name="nextDue"
          label={t('diary.vaccinations.nextDue')}
          isOptional
        />
        {nextDue === null && calendarDateSchema.safeParse(date).success && (
          <SuggestionChips
            options={INTERVAL_YEARS.map(count => ({
              value: moment.utc(date).add(count, 'years').format(CALENDAR_DATE_FORMAT),
              label: t('diary.vaccinations.afterYears', { count }),
            }))}
            onSelect={value => fillField('nextDue', value)}
          />
        )}
        {nextDue !== null && (
          <FormSwitchRow
            control={control}
            name="isReminderEnabled"
            label={t('diary.vaccinations.remind')}
          />
        )}
      </Card>
    </RecordFormScreen>
  );
}
