import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/common/Column';
import { Text } from '../../../components/common/Text';
import type { EditConflict } from '../hooks/useVersionedForm';

interface FieldChangesProps<Values> {
  conflict: EditConflict<Values>;
  /** Returns the label of `field` and its value in `values`, as text. */
  describeField: (field: keyof Values, values: Values) => [label: string, value: string];
}

/** The fields that a colleague changed, with the user's value where it would replace theirs. */
export function FieldChanges<Values>({
  conflict,
  describeField,
}: FieldChangesProps<Values>): ReactElement {
  const { t } = useTranslation();
  const emptyText = t('console.conflict.empty');
  return (
    <Column gap="md">
      {conflict.changedFields.map(field => {
        const [label, savedValue] = describeField(field, conflict.savedValues);
        const [, draftValue] = describeField(field, conflict.values);
        return (
          <Column key={String(field)}>
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
            <Text selectable weight="semibold">
              {savedValue || emptyText}
            </Text>
            {conflict.conflictingFields.includes(field) && (
              <Text variant="secondary" color="warning">
                {t('console.conflict.yourValue', { value: draftValue || emptyText })}
              </Text>
            )}
          </Column>
        );
      })}
    </Column>
  );
}
