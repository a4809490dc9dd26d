import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatVitalUnit, formatVitalValues } from '../../../locales/vitalFormatter';
import type { VitalUnit } from '../../../shared/domain/diary/vitalReading';
import type { TextVariant } from '../../../styles/tokens';

interface VitalValueProps {
  values: number[];
  unit: VitalUnit;
  variant: TextVariant;
}

/** The unit wraps below the number, so that the number stays whole. */
export function VitalValue({ values, unit, variant }: VitalValueProps): ReactElement {
  const formatter = useFormatter();
  return (
    <Row wrap gap="xs" align="baseline" style={styles.value}>
      <Text variant={variant}>{formatVitalValues(values, unit, formatter)}</Text>
      <Text variant="secondary" color="textMuted">
        {formatVitalUnit(unit, formatter)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '100%', rowGap: 0 } });
