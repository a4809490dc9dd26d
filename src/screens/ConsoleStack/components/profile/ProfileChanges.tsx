import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProfileValues } from '../../../../shared/domain/console/profileSchema';
import type { EditConflict } from '../../hooks/useVersionedForm';
import { FieldChanges } from '../FieldChanges';

function describeValue(values: ProfileValues, field: keyof ProfileValues, t: TFunction): string {
  if (field === 'kind') {
    return t(`providers.kinds.${values.kind}`);
  }
  if (field === 'state') {
    return t(`providers.states.${values.state}`);
  }
  const value = values[field];
  if (typeof value === 'boolean') {
    return t(value ? 'console.conflict.on' : 'console.conflict.off');
  }
  return value ?? '';
}

export function ProfileChanges({
  conflict,
}: {
  conflict: EditConflict<ProfileValues>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <FieldChanges
      conflict={conflict}
      describeField={(field, values) => [
        t(`console.profile.fields.${field}`),
        describeValue(values, field, t),
      ]}
    />
  );
}
