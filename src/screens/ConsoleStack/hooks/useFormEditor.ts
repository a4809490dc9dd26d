import type { AxiosRequestConfig } from 'axios';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { createForm, listForms, updateForm } from '../../../services/api/generated/api';
import type { FormResponse } from '../../../services/api/generated/api.schemas';
import { fetchAllPages } from '../../../services/api/pagination';
import { useDevice } from '../../../services/device/DeviceContext';
import {
  formUploadSchema,
  getPickedFile,
  type FormValues,
} from '../../../shared/domain/console/contentSchemas';
import { useItemSave } from './useItemSave';
import { usePracticeId } from './usePracticeId';
import { useVersionedForm, type VersionedForm } from './useVersionedForm';

type FormOutput = z.output<typeof formUploadSchema>;

interface FormEditor {
  editor: VersionedForm<FormValues, FormOutput>;
  /** From 0 to 1 while a file is being sent, otherwise null. */
  progress: number | null;
}

// The default timeout is too short for 10 MB on a mobile connection.
const UPLOAD_TIMEOUT_MS = 180_000;

function getFormValues(form: FormResponse | undefined): FormValues {
  return {
    title: form?.title ?? '',
    description: form?.description ?? '',
    file: form?.fileName ?? null,
  };
}

/** Edits `savedForm`, or a new form. */
export function useFormEditor(savedForm: FormResponse | undefined): FormEditor {
  const { t } = useTranslation();
  const { files } = useDevice();
  const practiceId = usePracticeId();
  const { itemId, saveItem } = useItemSave(savedForm?.id);
  const [progress, setProgress] = useState<number | null>(null);
  const uploadOptions: AxiosRequestConfig = {
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: event => setProgress(event.progress ?? 0),
  };

  async function saveForm(update: FormOutput & { version: number }): Promise<string> {
    const pickedFile = getPickedFile(update.file);
    setProgress(pickedFile ? 0 : null);
    if (pickedFile) {
      const body = { ...update, id: itemId, file: await files.getUploadPart(pickedFile) };
      await saveItem({
        create: () => createForm(practiceId, body, uploadOptions),
        update: () => updateForm(practiceId, itemId, body, uploadOptions),
      });
    } else {
      await updateForm(practiceId, itemId, { ...update, file: null });
    }
    return t('console.forms.saved');
  }

  const editor = useVersionedForm({
    item: savedForm,
    fetchItem: async () =>
      (await fetchAllPages(page => listForms(practiceId, page))).find(({ id }) => id === itemId),
    schema: formUploadSchema,
    getValues: getFormValues,
    save: saveForm,
  });
  return { editor, progress: editor.mutation.isPending ? progress : null };
}
