import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card';
import { FormDateField } from '../../../components/common/FormDateField';
import { FormTextField } from '../../../components/common/FormTextField';
import { useNow } from '../../../hooks/useNow';
import { useZodForm } from '../../../hooks/useZodForm';
import type { ScreenProps } from '../../../routes/rootStack';
import { getLocalDate } from '../../../shared/domain/calendarDate';
import { createNoteInputSchema } from '../../../shared/domain/diary/treatmentNote';
import { ProviderField } from '../components/ProviderField';
import { RecordFormScreen } from '../components/RecordFormScreen';
import { useRecordEditor } from '../hooks/useRecordEditor';

export function NoteFormScreen({ route }: ScreenProps<'NoteForm'>): ReactElement {
  const { profileId, noteId } = route.params;
  const { t } = useTranslation();
  const now = useNow();
  const editor = useRecordEditor('notes', noteId);
  const form = useZodForm(
    createNoteInputSchema(now),
    editor.record ?? { date: getLocalDate(now), text: '', providerId: null, providerName: '' },
  );
  const { control } = form;
  return (
    <RecordFormScreen
      title={t(noteId ? 'diary.notes.edit' : 'diary.notes.add')}
      profileId={profileId}
      editor={editor}
      form={form}
      onSave={input => editor.saveInput({ ...input, profileId })}
      deleteLabel={t('diary.notes.delete')}
    >
      <Card>
        <FormTextField
          control={control}
          name="text"
          label={t('diary.notes.text')}
          placeholder={t('diary.notes.textExample')}
          multiline
        />
        <FormDateField control={control} name="date" label={t('diary.notes.date')} />
        <ProviderField label={t('diary.provider.label')} />
      </Card>
    </RecordFormScreen>
  );
}
