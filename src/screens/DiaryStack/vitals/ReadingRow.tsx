import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../../components/common/Column';
import { Icon } from '../../../components/common/Icon';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { useFormatter } from '../../../hooks/useFormatter';
import { capitalize } from '../../../locales/formatter';
import {
  getVitalUnit,
  type GlucoseUnit,
  type VitalReading,
} from '../../../shared/domain/diary/vitalReading';
import { createSample } from '../../../shared/domain/vitalChart/samples';
import { CONTROL_HEIGHT, spacing } from '../../../styles/tokens';
import { VitalValue } from './VitalValue';

interface ReadingRowProps {
  reading: VitalReading;
  glucoseUnit: GlucoseUnit;
  now: Date;
}

export function ReadingRow({ reading, glucoseUnit, now }: ReadingRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { id, profileId, type, value1, takenAt } = reading;
  const unit = getVitalUnit(type, glucoseUnit);
  return (
    <Touchable
      style={styles.row}
      onPress={() => navigation.navigate('ReadingForm', { profileId, type, readingId: id })}
    >
      <Column fill>
        <Row wrap justify="space-between" style={styles.line}>
          <VitalValue
            values={createSample(reading, glucoseUnit).values}
            unit={unit}
            variant="cardTitle"
          />
          <Text variant="secondary" color="textMuted">
            {capitalize(formatter.formatDateTime(takenAt, now))}
          </Text>
        </Row>
        {reading.unit !== unit && (
          <Text variant="caption" color="textMuted">
            {t('diary.vitals.enteredAs', {
              value: `${formatter.formatNumber(value1)} ${reading.unit}`,
            })}
          </Text>
        )}
      </Column>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  line: { rowGap: 0 },
});
