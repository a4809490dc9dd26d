import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../../components/common/FormTextField';
import { SuggestionChips } from '../../../../components/common/SuggestionChips';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useListSpecialties } from '../../../../services/api/generated/api';
import type { ProfileUpdate, ProfileValues } from '../../../../shared/domain/console/profileSchema';

interface SpecialtyFieldProps {
  control: Control<ProfileValues, unknown, ProfileUpdate>;
}

const MAX_SUGGESTION_COUNT = 4;

/** Free text, with suggestions from the catalogue that the search and the open list filter by. */
export function SpecialtyField({ control }: SpecialtyFieldProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const { field, fieldState } = useController({ control, name: 'specialty' });
  const specialties = useListSpecialties().data?.items ?? [];
  const text = (field.value ?? '').trim().toLowerCase();
  const matches = specialties.filter(({ de, en }) => `${de} ${en}`.toLowerCase().includes(text));
  const hasSuggestions =
    fieldState.isDirty &&
    text !== '' &&
    matches.length > 0 &&
    !matches.some(({ de }) => de === field.value);
  return (
    <>
      <FormTextField
        control={control}
        name="specialty"
        label={t('console.profile.fields.specialty')}
        isOptional
      />
      {hasSuggestions && (
        <SuggestionChips
          options={matches
            .slice(0, MAX_SUGGESTION_COUNT)
            .map(specialty => ({ value: specialty.de, label: specialty[language] }))}
          onSelect={field.onChange}
        />
      )}
    </>
  );
}
