import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { Footnote } from '../../components/common/Footnote';
import { FormTextField } from '../../components/common/FormTextField';
import { ProgressBar } from '../../components/common/ProgressBar';
import { Screen } from '../../components/common/Screen';
import type { ScreenProps } from '../../routes/rootStack';
import { deleteForm } from '../../services/api/generated/api';
import type { PickedFile } from '../../services/device/Files';
import { CONTENT_LIMITS, getPickedFile } from '../../shared/domain/console/contentSchemas';
import { ConfirmDeleteButton } from './components/ConfirmDeleteButton';
import { ConflictSheet } from './components/ConflictSheet';
import { FileCard } from './components/forms/FileCard';
import { FormChanges } from './components/forms/FormChanges';
import { SubmitFooter } from './components/SubmitFooter';
import { useFormEditor } from './hooks/useFormEditor';
import { usePracticeId } from './hooks/usePracticeId';

export function FormEditorScreen({ route }: ScreenProps<'ConsoleFormEditor'>): ReactElement {
  const { t } = useTranslation();
  const practiceId = usePracticeId();
  const savedForm = route.params?.form;
  const { editor, progress } = useFormEditor(savedForm);
  const { form, mutation, submitForm, leaveWithToast } = editor;
  const { field: fileField, fieldState: fileState } = useController({
    control: form.control,
    name: 'file',
  });

  function selectFile(file: PickedFile): void {
    mutation.reset();
    fileField.onChange(file);
    void form.trigger('file');
    if (form.getValues('title') === '') {
      form.setValue('title', file.name.replace(/\.pdf$/i, '').replace(/_/g, ' '), {
        shouldValidate: true,
      });
    }
  }

  return (
    <Screen
      title={t(savedForm ? 'console.forms.edit' : 'console.forms.add')}
      footer={
        <>
          {progress !== null && (
            <>
              <Footnote
                text={t('console.forms.progress', { percent: Math.round(progress * 100) })}
              />
              <ProgressBar label={t('console.forms.upload')} fraction={progress} />
            </>
          )}
          <SubmitFooter
            label={t(savedForm ? 'common.save' : 'console.forms.upload')}
            mutation={mutation}
            onPress={submitForm}
          />
        </>
      }
    >
      <FileCard
        savedForm={savedForm}
        pickedFile={getPickedFile(fileField.value)}
        error={fileState.error?.message}
        disabled={mutation.isPending}
        onPick={selectFile}
      />
      <Card>
        <FormTextField control={form.control} name="title" label={t('console.forms.formTitle')} />
        <FormTextField
          control={form.control}
          name="description"
          label={t('console.forms.description')}
          placeholder={t('console.forms.descriptionPlaceholder')}
          isOptional
          multiline
          characterLimit={CONTENT_LIMITS.description}
        />
      </Card>
      {savedForm && (
        <ConfirmDeleteButton
          subject="forms"
          onDelete={() => deleteForm(practiceId, savedForm.id)}
          onDeleted={leaveWithToast}
        />
      )}
      <ConflictSheet
        editor={editor}
        renderChanges={conflict => <FormChanges conflict={conflict} />}
      />
    </Screen>
  );
}
