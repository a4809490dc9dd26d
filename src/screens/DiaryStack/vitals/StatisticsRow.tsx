import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/common/Column';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatVitalValues } from '../../../locales/vitalFormatter';
import type { VitalUnit } from '../../../shared/domain/diary/vitalReading';
import type { Statistics } from '../../../shared/domain/vitalChart/statistics';

const STATISTIC_NAMES = ['average', 'lowest', 'highest'] as const;

interface StatisticsRowProps {
  statistics: Statistics;
  unit: VitalUnit;
}

export function StatisticsRow({ statistics, unit }: StatisticsRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Row wrap justify="space-around" gap="md">
      {STATISTIC_NAMES.map(name => (
        <Column key={name} accessible align="center">
          <Text variant="cardTitle">{formatVitalValues(statistics[name], unit, formatter)}</Text>
          <Text variant="caption" color="textMuted">
            {t(`diary.vitals.${name}`)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
