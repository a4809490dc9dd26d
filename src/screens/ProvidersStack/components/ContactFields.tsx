import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card';
import { FormTextField } from '../../../components/common/FormTextField';
import type { ProviderFormControl } from '../providerFormSchema';

export function ContactFields({ control }: { control: ProviderFormControl }): ReactElement {
  const { t } = useTranslation();
  // Autofill would suggest the user's own details, not the provider's.
  const fieldProps = {
    control,
    isOptional: true,
    autoComplete: 'off',
    autoCorrect: false,
  } as const;
  return (
    <Card>
      <FormTextField
        {...fieldProps}
        name="phone"
        label={t('providers.contact.phone')}
        inputMode="tel"
      />
      <FormTextField
        {...fieldProps}
        name="email"
        label={t('providers.contact.email')}
        inputMode="email"
        autoCapitalize="none"
      />
      <FormTextField
        {...fieldProps}
        name="street"
        label={t('providers.form.street')}
        autoCapitalize="words"
      />
      <FormTextField
        {...fieldProps}
        name="postalCode"
        label={t('providers.form.postalCode')}
        inputMode="numeric"
      />
      <FormTextField
        {...fieldProps}
        name="town"
        label={t('providers.form.town')}
        autoCapitalize="words"
      />
    </Card>
  );
}
