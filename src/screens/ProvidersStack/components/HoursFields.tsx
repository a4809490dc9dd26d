import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card';
import { FormSelectField } from '../../../components/common/FormSelectField';
import { IconCircle } from '../../../components/common/IconCircle';
import { ListCard } from '../../../components/common/ListCard';
import { ListRow } from '../../../components/common/ListRow';
import { OpeningHoursEditor } from '../../../components/Providers/hoursEditor/OpeningHoursEditor';
import { createStateOptions } from '../../../components/Providers/providerOptions';
import type { ProviderFormControl } from '../providerFormSchema';

export function HoursFields({ control }: { control: ProviderFormControl }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'hours' });
  const [isExpanded, setIsExpanded] = useState(field.value.length > 0);

  if (!isExpanded) {
    return (
      <ListCard>
        <ListRow
          title={t('providers.form.addHours')}
          subtitle={t('providers.form.addHoursHint')}
          leading={<IconCircle icon="time" />}
          onPress={() => setIsExpanded(true)}
        />
      </ListCard>
    );
  }
  return (
    <>
      <OpeningHoursEditor value={field.value} onChange={field.onChange} />
      <Card>
        <FormSelectField
          control={control}
          name="state"
          label={t('providers.form.state')}
          hint={t('providers.form.stateHint')}
          isOptional
          options={[{ value: null, label: t('providers.form.noState') }, ...createStateOptions(t)]}
        />
      </Card>
    </>
  );
}
