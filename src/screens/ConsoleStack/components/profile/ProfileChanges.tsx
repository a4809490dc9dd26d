import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../../components/common/Column';
import { Text } from '../../../../components/common/Text';
import {
  getProfileValues,
  type ProfileValues,
} from '../../../../shared/domain/console/profileSchema';
import type { EditConflict } from '../../hooks/useVersionedForm';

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
  return value || t('console.conflict.empty');
}

/** The fields that a colleague changed, with the user's value where it would replace theirs. */
export function ProfileChanges({
  conflict,
}: {
  conflict: EditConflict<ProfileValues>;
}): ReactElement {
  const { t } = useTranslation();
  const savedValues = getProfileValues(conflict.savedProfile);
  return (
    <Column gap="md">
      {conflict.changedFields.map(field => (
        <Column key={field}>
          <Text variant="caption" color="textMuted">
            {t(`console.profile.fields.${field}`)}
          </Text>
          <Text selectable weight="semibold">
            {describeValue(savedValues, field, t)}
          </Text>
          {conflict.conflictingFields.includes(field) && (
            <Text variant="secondary" color="warning">
              {t('console.conflict.yourValue', { value: describeValue(conflict.values, field, t) })}
            </Text>
          )}
        </Column>
      ))}
    </Column>
  );
}
