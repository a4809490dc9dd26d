import type { ReactElement } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { VersionedForm } from '../hooks/useVersionedForm';
import { SubmitFooter } from './SubmitFooter';

export function VersionedFormFooter<Values extends FieldValues, Update>({
  editor: { form, mutation, submitForm },
}: {
  editor: VersionedForm<Values, Update>;
}): ReactElement {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control });
  return (
    <SubmitFooter
      label={t('common.save')}
      mutation={mutation}
      hasFieldErrors={Object.keys(errors).length > 0}
      onPress={submitForm}
    />
  );
}
