import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ZodType } from 'zod';
import { getPracticeProfile } from '../../../services/api/generated/api';
import type { PracticeProfile } from '../../../services/api/generated/api.schemas';
import { useVersionedForm, type VersionedForm } from './useVersionedForm';

interface ProfileFormOptions<Values, Update> {
  /** The latest profile that the app knows. */
  profile: PracticeProfile;
  versionField: 'profileVersion' | 'hoursVersion';
  schema: ZodType<Update, Values>;
  getValues: (profile: PracticeProfile) => Values;
  save: (update: Update & { version: number }) => Promise<unknown>;
}

type VersionedProfile = PracticeProfile & { version: number };

/** A versioned form for one part of the practice's profile. */
export function useProfileForm<Values extends FieldValues, Update extends object>({
  profile,
  versionField,
  schema,
  getValues,
  save,
}: ProfileFormOptions<Values, Update>): VersionedForm<Values, Update, PracticeProfile> {
  const { t } = useTranslation();
  const addVersion = (item: PracticeProfile): VersionedProfile => ({
    ...item,
    version: item[versionField],
  });
  return useVersionedForm<Values, Update, VersionedProfile>({
    item: addVersion(profile),
    fetchItem: () => getPracticeProfile(profile.id).then(addVersion),
    schema,
    getValues,
    save: update => save(update).then(() => t('console.saved')),
  });
}
