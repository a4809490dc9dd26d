import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/common/Button';
import { Card } from '../../../../components/common/Card';
import { FormTextField } from '../../../../components/common/FormTextField';
import { Grid } from '../../../../components/common/Grid';
import { Notice } from '../../../../components/common/Notice';
import { Text } from '../../../../components/common/Text';
import { showErrorToast } from '../../../../components/common/toast';
import { getErrorMessage } from '../../../../services/api/getErrorMessage';
import { useDevice } from '../../../../services/device/DeviceContext';
import type { ProfileUpdate, ProfileValues } from '../../../../shared/domain/console/profileSchema';

interface PositionCardProps {
  form: UseFormReturn<ProfileValues, unknown, ProfileUpdate>;
}

const COORDINATES = ['lat', 'lng'] as const;
/** About one metre. */
const COORDINATE_FRACTION_DIGITS = 5;

export function PositionCard({ form }: PositionCardProps): ReactElement {
  const { t } = useTranslation();
  const { location, externalApps } = useDevice();
  const {
    mutate,
    isPending,
    data: result,
  } = useMutation({
    mutationFn: () => location.requestPosition(),
    onSuccess: outcome => {
      if (outcome.status === 'found') {
        for (const name of COORDINATES) {
          const text = outcome.position[name].toFixed(COORDINATE_FRACTION_DIGITS);
          form.setValue(name, text, { shouldDirty: true, shouldValidate: true });
        }
      }
    },
    onError: error => showErrorToast(getErrorMessage(error)),
  });
  const settingsAction = {
    label: t('common.openSettings'),
    onPress: () => externalApps.openSystemSettings(),
  };
  return (
    <Card>
      <Text variant="secondary" color="textMuted">
        {t('console.profile.position.hint')}
      </Text>
      <Grid>
        {COORDINATES.map(name => (
          <FormTextField
            key={name}
            control={form.control}
            name={name}
            label={t(`console.profile.fields.${name}`)}
            inputMode="decimal"
          />
        ))}
      </Grid>
      <Button
        label={t('console.profile.position.locate')}
        icon="locate"
        variant="tonal"
        isLoading={isPending}
        onPress={mutate}
      />
      {result && result.status !== 'found' && (
        <Notice
          tone="warning"
          message={t(`console.profile.position.${result.status}`)}
          action={result.status === 'blocked' ? settingsAction : undefined}
        />
      )}
    </Card>
  );
}
