import type { UseMutationResult } from '@tanstack/react-query';
import type { AxiosRequestConfig } from 'axios';
import { useState } from 'react';
import { z } from 'zod';
import { createForm, replaceFormFile, updateForm } from '../../../services/api/generated/api';
import { useDevice } from '../../../services/device/DeviceContext';
import { formEditSchema } from '../../../shared/domain/console/contentSchemas';
import { useConsoleMutation } from './useConsoleMutation';
import { usePracticeId } from './usePracticeId';

type FormInput = z.output<typeof formEditSchema>;

interface FormUploadState {
  mutation: UseMutationResult<void, Error, FormInput>;
  /** From 0 to 1 while a file is being sent, otherwise null. */
  progress: number | null;
}

// The default timeout is too short for 10 MB on a mobile connection.
const UPLOAD_TIMEOUT_MS = 180_000;

/** Saves the form `formId`, or a new one. */
export function useFormUpload(formId: string | undefined): FormUploadState {
  const { files } = useDevice();
  const practiceId = usePracticeId();
  const [progress, setProgress] = useState(0);
  const uploadOptions: AxiosRequestConfig = {
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: event => setProgress(event.progress ?? 0),
  };

  async function saveForm({ file: pickedFile, ...texts }: FormInput): Promise<void> {
    setProgress(0);
    const file = pickedFile && (await files.getUploadPart(pickedFile));
    if (formId !== undefined) {
      // The file goes first: if the server refuses it, the texts stay unchanged too.
      if (file) {
        await replaceFormFile(practiceId, formId, { file }, uploadOptions);
      }
      await updateForm(practiceId, formId, texts);
    } else if (file) {
      await createForm(practiceId, { ...texts, file }, uploadOptions);
    }
  }

  const mutation = useConsoleMutation({ mutationFn: saveForm });
  return { mutation, progress: mutation.isPending && mutation.variables.file ? progress : null };
}
