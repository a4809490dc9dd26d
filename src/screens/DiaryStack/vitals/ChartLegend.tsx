import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/common/Column';
import { Icon } from '../../../components/common/Icon';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { getSeriesColor } from './SeriesShape';

const SERIES_NAMES = ['systolic', 'diastolic'] as const;

export function ChartLegend(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column aria-hidden>
      {SERIES_NAMES.map((name, index) => (
        <Row key={name} gap="xs">
          <Icon name="ellipse" size={9} color={getSeriesColor(index)} />
          <Text variant="caption" color="textMuted">
            {t(`diary.vitals.${name}`)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}
