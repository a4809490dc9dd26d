import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card';
import { Column } from '../../../components/common/Column';
import { Icon } from '../../../components/common/Icon';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { countDosesByStatus, type DoseDay } from '../../../shared/domain/doses/doseHistory';
import { DOSE_STATUS_STYLES, DOSE_STATUSES } from './doseStatusStyles';

/** Also the legend of the icons in the history. */
export function DoseCounts({ days }: { days: DoseDay[] }): ReactElement {
  const { t } = useTranslation();
  const counts = countDosesByStatus(days);
  return (
    <Card>
      <Row wrap justify="space-around">
        {DOSE_STATUSES.map(status => (
          <Column key={status} accessible align="center">
            <Row gap="xs">
              <Icon
                name={DOSE_STATUS_STYLES[status].icon}
                color={DOSE_STATUS_STYLES[status].tone}
              />
              <Text variant="heading">{counts[status]}</Text>
            </Row>
            <Text variant="caption" color="textMuted">
              {t(`daily.doses.statuses.${status}`)}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
