import { useEffect, useEffectEvent, useState } from 'react';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ZodType } from 'zod';
import { useZodForm } from '../../../hooks/useZodForm';
import { hasErrorCode } from '../../../services/api/ApiError';
import { getPracticeProfile } from '../../../services/api/generated/api';
import type { PracticeProfile } from '../../../services/api/generated/api.schemas';
import { mergeEdits, type MergeResult } from '../../../shared/domain/console/mergeEdits';
import { useConsoleMutation } from './useConsoleMutation';
import { useLeaveWithToast } from './useLeaveWithToast';

interface VersionedFormOptions<Values extends FieldValues, Update> {
  /** The latest profile that the app knows. */
  profile: PracticeProfile;
  versionField: 'profileVersion' | 'hoursVersion';
  schema: ZodType<Update, Values>;
  getValues: (profile: PracticeProfile) => Values;
  save: (update: Update & { version: number }) => Promise<unknown>;
}

export interface EditConflict<Values> extends MergeResult<Values> {
  savedProfile: PracticeProfile;
}

export interface VersionedForm<Values extends FieldValues, Update> {
  form: UseFormReturn<Values, unknown, Update>;
  mutation: { error: Error | null; isPending: boolean };
  conflict: EditConflict<Values> | null;
  submitForm: () => Promise<void>;
  closeConflict: () => void;
  discardDraft: () => void;
}

/**
 * A form for data that the server refuses to overwrite from an outdated version. It follows
 * colleagues' edits until the user types; after a refusal it merges both edits and reports theirs.
 */
export function useVersionedForm<Values extends FieldValues, Update extends object>({
  profile,
  versionField,
  schema,
  getValues,
  save,
}: VersionedFormOptions<Values, Update>): VersionedForm<Values, Update> {
  const { t } = useTranslation();
  const [baseProfile, setBaseProfile] = useState(profile);
  const [conflict, setConflict] = useState<EditConflict<Values> | null>(null);
  const form = useZodForm(schema, getValues(profile) as DefaultValues<Values>);
  const { isDirty } = form.formState;
  const leaveWithToast = useLeaveWithToast(isDirty);

  function loadProfile(nextProfile: PracticeProfile): void {
    setBaseProfile(nextProfile);
    form.reset(getValues(nextProfile));
  }

  const followProfile = useEffectEvent(() => loadProfile(profile));
  const shouldFollow = !isDirty && profile[versionField] > baseProfile[versionField];
  useEffect(() => {
    if (shouldFollow) {
      followProfile();
    }
  }, [shouldFollow]);

  async function saveOrMerge(
    update: Update,
    version: number,
  ): Promise<EditConflict<Values> | null> {
    try {
      await save({ ...update, version });
      return null;
    } catch (error) {
      if (!hasErrorCode(error, 'version_conflict')) {
        throw error;
      }
    }
    const savedProfile = await getPracticeProfile(profile.id);
    const merge = mergeEdits(getValues(baseProfile), form.getValues(), getValues(savedProfile));
    // The profile and the contact persons share a version, so the edit may not concern this form.
    return merge.changedFields.length === 0
      ? saveOrMerge(update, savedProfile[versionField])
      : { ...merge, savedProfile };
  }

  const mutation = useConsoleMutation({
    mutationFn: (update: Update) => saveOrMerge(update, baseProfile[versionField]),
  });

  function handleResult(result: EditConflict<Values> | null): void {
    if (result === null) {
      leaveWithToast(t('console.saved'));
      return;
    }
    loadProfile(result.savedProfile);
    form.reset(result.values, { keepDefaultValues: true });
    setConflict(result);
  }

  return {
    form,
    mutation,
    conflict,
    submitForm: form.handleSubmit(update => mutation.mutate(update, { onSuccess: handleResult })),
    closeConflict: () => setConflict(null),
    discardDraft: () => loadProfile(baseProfile),
  };
}
