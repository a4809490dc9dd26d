import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../../components/common/Column';
import { Icon } from '../../../components/common/Icon';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { STAR_VALUES } from '../../../shared/domain/reception/feedback';
import { spacing } from '../../../styles/tokens';

interface StarInputProps {
  /** 0 while no star is selected. */
  value: number;
  error?: string;
  onChange: (value: number) => void;
}

export function StarInput({ value, error, onChange }: StarInputProps): ReactElement {
  const { t } = useTranslation();
  const level = STAR_VALUES.find(starValue => starValue === value) ?? 0;
  return (
    <Column align="center" gap="xs">
      <Row role="radiogroup" aria-label={t('reception.feedback.stars')} gap="xs">
        {STAR_VALUES.map(starValue => (
          <Touchable
            key={starValue}
            role="radio"
            aria-label={t('reception.feedback.rating', { value: starValue })}
            aria-checked={starValue === value}
            onPress={() => onChange(starValue)}
            style={styles.star}
          >
            <Icon name={starValue <= value ? 'star' : 'star-outline'} size={38} />
          </Touchable>
        ))}
      </Row>
      <Text
        role={error ? 'alert' : undefined}
        aria-live="polite"
        variant="label"
        align="center"
        color={error ? 'danger' : 'textMuted'}
      >
        {error ?? t(`reception.feedback.levels.${level}`)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ star: { padding: spacing.xs } });
