import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/common/FormTextField';
import { SelectField } from '../../../components/common/SelectField';
import type { Appointment } from '../../../shared/domain/diary/appointment';
import { selectProviders } from '../../../shared/redux/diary/selectors';
import { useAppSelector } from '../../../shared/redux/hooks';

type ProviderReference = Pick<Appointment, 'providerId' | 'providerName'>;

const NO_PROVIDER = '';
const TYPED_PROVIDER = 'typed';

/** Sets `providerId` and `providerName` of the enclosing form: a saved provider or a typed name. */
export function ProviderField({ label }: { label: string }): ReactElement {
  const { t } = useTranslation();
  const providers = useAppSelector(selectProviders);
  const { control, getValues, setValue } = useFormContext<ProviderReference>();
  const [selection, setSelection] = useState(() => {
    const { providerId, providerName } = getValues();
    const savedProvider = providers.find(({ id }) => id === providerId);
    return savedProvider?.id ?? (providerName ? TYPED_PROVIDER : NO_PROVIDER);
  });

  function selectProvider(value: string): void {
    if (value === selection) {
      return;
    }
    const provider = providers.find(({ id }) => id === value);
    setSelection(value);
    setValue('providerId', provider?.id ?? null, { shouldDirty: true });
    setValue('providerName', provider?.name ?? '', { shouldDirty: true });
  }

  if (providers.length === 0) {
    return <FormTextField control={control} name="providerName" label={label} isOptional />;
  }
  return (
    <>
      <SelectField
        label={label}
        isOptional
        options={[
          { value: NO_PROVIDER, label: t('diary.provider.none') },
          ...providers.map(({ id, name }) => ({ value: id, label: name })),
          { value: TYPED_PROVIDER, label: t('diary.provider.other') },
        ]}
        value={selection}
        onChange={selectProvider}
      />
      {selection === TYPED_PROVIDER && (
        <FormTextField control={control} name="providerName" label={t('diary.provider.name')} />
      )}
    </>
  );
}
