import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../../components/common/Card';
import { FormSelectField } from '../../../../components/common/FormSelectField';
import { FormTextField } from '../../../../components/common/FormTextField';
import { Grid } from '../../../../components/common/Grid';
import { createStateOptions } from '../../../../components/Providers/providerOptions';
import type { ProfileUpdate, ProfileValues } from '../../../../shared/domain/console/profileSchema';

interface AddressCardProps {
  control: Control<ProfileValues, unknown, ProfileUpdate>;
}

export function AddressCard({ control }: AddressCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <FormTextField
        control={control}
        name="street"
        label={t('console.profile.fields.street')}
        autoComplete="street-address"
      />
      <Grid>
        <FormTextField
          control={control}
          name="postalCode"
          label={t('console.profile.fields.postalCode')}
          inputMode="numeric"
          autoComplete="postal-code"
        />
        <FormTextField control={control} name="town" label={t('console.profile.fields.town')} />
      </Grid>
      <FormSelectField
        control={control}
        name="state"
        label={t('console.profile.fields.state')}
        hint={t('console.profile.stateHint')}
        options={createStateOptions(t)}
      />
    </Card>
  );
}
