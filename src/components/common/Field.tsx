import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from './Column';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
  error?: string;
}

/** The label above an input, and its hint or error below. */
export function Field({
  label,
  isOptional = false,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Text variant="label">{isOptional ? t('common.optionalLabel', { label }) : label}</Text>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="secondary" color="danger">
          {error}
        </Text>
      ) : (
        !!hint && (
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}
