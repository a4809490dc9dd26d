import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from './Column';
import { Row } from './Row';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
  error?: string;
}

/** The label above an input, and its hint or error and its character counter below. */
export function Field({
  label,
  isOptional = false,
  hint,
  error,
  counter,
  children,
}: FieldProps & { counter?: ReactNode; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Text variant="label">{isOptional ? t('common.optionalLabel', { label }) : label}</Text>
      {children}
      {(!!error || !!hint || !!counter) && (
        <Row wrap align="flex-start" style={styles.messages}>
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
          {counter}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ messages: { rowGap: 0 } });
