import { useState, type ReactElement, type ReactNode } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { Screen } from '../../../components/common/Screen';
import { showToast } from '../../../components/common/toast';
import { DeletedRecordScreen } from '../../../components/Diary/DeletedRecordScreen';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import type { CollectionName } from '../../../shared/domain/diary/collections';
import { useDeleteRecord } from '../hooks/useDeleteRecord';
import type { RecordEditor } from '../hooks/useRecordEditor';
import { DeleteButton } from './DeleteButton';
import { StorageFootnote } from './StorageFootnote';

interface RecordFormScreenProps<Input extends FieldValues, Output> {
  title: string;
  /** The profile that the record belongs to. */
  profileId?: string;
  editor: Pick<RecordEditor<CollectionName>, 'collection' | 'record' | 'isMissing'>;
  form: UseFormReturn<Input, unknown, Output>;
  /** Rejects if nothing was saved. */
  onSave: (input: Output) => Promise<unknown>;
  /** Adds a delete button for an existing record. */
  deleteLabel?: string;
  /** Leaves the screen after a deletion. The default is to go back. */
  onDeleted?: () => void;
  children: ReactNode;
}

/** What the diary's forms share: Save, Delete with Undo, and the unsaved-changes question. */
export function RecordFormScreen<Input extends FieldValues, Output>({
  title,
  profileId,
  editor: { collection, record, isMissing },
  form,
  onSave,
  deleteLabel,
  onDeleted,
  children,
}: RecordFormScreenProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const deleteWithUndo = useDeleteRecord();
  const { isDirty, isSubmitting } = form.formState;
  const leaveScreen = useDiscardGuard(isDirty);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  async function saveAndLeave(input: Output): Promise<void> {
    setHasSaveFailed(false);
    try {
      await onSave(input);
    } catch {
      // With large text, the message and the keyboard do not fit together.
      Keyboard.dismiss();
      setHasSaveFailed(true);
      return;
    }
    showToast(t('common.saved'));
    leaveScreen();
  }

  async function deleteAndLeave(id: string): Promise<void> {
    if (await deleteWithUndo(collection, id)) {
      leaveScreen(onDeleted);
    }
  }

  if (isMissing) {
    return <DeletedRecordScreen title={title} />;
  }
  return (
    <Screen
      title={title}
      footer={
        <>
          {hasSaveFailed && <Notice tone="danger" message={t('records.saveFailed')} />}
          <Button
            label={t('common.save')}
            isLoading={isSubmitting}
            onPress={form.handleSubmit(saveAndLeave)}
          />
        </>
      }
    >
      <FormProvider {...form}>{children}</FormProvider>
      {record && deleteLabel && (
        <DeleteButton label={deleteLabel} onDelete={() => deleteAndLeave(record.id)} />
      )}
      <StorageFootnote profileId={profileId} />
    </Screen>
  );
}
