import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Card } from '../../../components/common/Card';
import { FormDateTimeField } from '../../../components/common/FormDateTimeField';
import { FormSelectField } from '../../../components/common/FormSelectField';
import { FormTextField } from '../../../components/common/FormTextField';
import { Notice } from '../../../components/common/Notice';
import { describeReminder, describeStart } from '../../../components/Diary/describeAppointment';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNow } from '../../../hooks/useNow';
import { useZodForm } from '../../../hooks/useZodForm';
import type { ScreenProps } from '../../../routes/rootStack';
import { appointmentInputSchema } from '../../../shared/domain/diary/appointment';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { requestReminderPermission } from '../../../shared/redux/reminders/reminderThunks';
import { ProviderField } from '../components/ProviderField';
import { RecordFormScreen } from '../components/RecordFormScreen';
import { useRecordEditor } from '../hooks/useRecordEditor';

const DURATION_MINUTES = [null, 15, 30, 45, 60, 90, 120];
const REMINDER_MINUTES = [null, 30, 60, 120, 1440, 2880, 10_080];

type AppointmentInput = z.output<typeof appointmentInputSchema>;

function createDefaults(now: Date): AppointmentInput {
  return {
    title: '',
    start: moment(now).add(1, 'day').startOf('day').hour(9).toISOString(),
    minutes: null,
    providerId: null,
    providerName: '',
    notes: '',
    reminderMinutesBefore: 120,
  };
}

/** A booked or restored appointment may have a value that is not among the `presets`. */
function includeValue(presets: (number | null)[], value: number | null): (number | null)[] {
  return [...new Set([...presets, value])].sort((first, second) => (first ?? -1) - (second ?? -1));
}

export function AppointmentFormScreen({ route }: ScreenProps<'AppointmentForm'>): ReactElement {
  const { profileId, appointmentId } = route.params;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const dispatch = useAppDispatch();
  const editor = useRecordEditor('appointments', appointmentId);
  const defaults = editor.record ?? createDefaults(now);
  const form = useZodForm(appointmentInputSchema, defaults);
  const { control } = form;

  async function saveAppointment(input: AppointmentInput): Promise<void> {
    await editor.saveInput({ ...input, profileId });
    if (input.reminderMinutesBefore !== null && new Date(input.start) > now) {
      void dispatch(requestReminderPermission());
    }
  }

  return (
    <RecordFormScreen
      title={t(appointmentId ? 'diary.appointments.edit' : 'diary.appointments.add')}
      profileId={profileId}
      editor={editor}
      form={form}
      onSave={saveAppointment}
    >
      <Card>
        <FormTextField
          control={control}
          name="title"
          label={t('diary.appointments.reason')}
          placeholder={t('diary.appointments.reasonExample')}
        />
        {editor.record?.source === 'booked' ? (
          <Notice
            tone="info"
            title={describeStart(editor.record, formatter)}
            message={t(
              editor.record.cancelledBy === null
                ? 'diary.appointments.bookedHint'
                : `diary.appointments.cancelledBy.${editor.record.cancelledBy}`,
            )}
          />
        ) : (
          <>
            <FormDateTimeField
              control={control}
              name="start"
              label={t('diary.appointments.start')}
            />
            <FormSelectField
              control={control}
              name="minutes"
              label={t('diary.appointments.duration')}
              isOptional
              options={includeValue(DURATION_MINUTES, defaults.minutes).map(value => ({
                value,
                label: value
                  ? t('diary.appointments.minutes', { count: value })
                  : t('diary.appointments.durationUnknown'),
              }))}
            />
            <ProviderField label={t('diary.provider.label')} />
          </>
        )}
        <FormSelectField
          control={control}
          name="reminderMinutesBefore"
          label={t('diary.reminder.label')}
          options={includeValue(REMINDER_MINUTES, defaults.reminderMinutesBefore).map(value => ({
            value,
            label: describeReminder(value, t),
          }))}
        />
        <FormTextField
          control={control}
          name="notes"
          label={t('diary.appointments.notes')}
          placeholder={t('diary.appointments.notesExample')}
          isOptional
          multiline
        />
      </Card>
    </RecordFormScreen>
  );
}
