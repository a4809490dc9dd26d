import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../../components/common/Card';
import { Column } from '../../../../components/common/Column';
import { IconCircle } from '../../../../components/common/IconCircle';
import { Row } from '../../../../components/common/Row';
import { Text } from '../../../../components/common/Text';
import { useIsNarrow } from '../../../../hooks/useIsNarrow';
import { getErrorMessage } from '../../../../services/api/getErrorMessage';
import type { SlotPreview } from '../../hooks/useSlotPreview';

function getHeading({ plan, isTooLarge, result, error }: SlotPreview, t: TFunction): string {
  if (isTooLarge) {
    return t('console.series.tooMany');
  }
  if (result) {
    return t('console.series.newCount', { count: result.createdCount });
  }
  if (plan === null) {
    return t('console.series.incomplete');
  }
  return error ? getErrorMessage(error) : t('console.series.counting');
}

export function SlotPreviewCard({ preview }: { preview: SlotPreview }): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const closedDayCount = preview.isTooLarge ? 0 : (preview.plan?.skippedDates.length ?? 0);
  const existingCount = preview.result?.skippedCount ?? 0;
  const remarks = [
    t('console.series.source'),
    closedDayCount > 0 && t('console.series.skippedDays', { count: closedDayCount }),
    existingCount > 0 && t('console.series.skippedSlots', { count: existingCount }),
  ];
  return (
    <Card>
      <Row gap="md" align="flex-start">
        {!isNarrow && <IconCircle icon="calendar" tone="accent" size={44} />}
        <Column fill aria-live="polite">
          <Text variant="screenTitle">{getHeading(preview, t)}</Text>
          <Text variant="secondary" color="textMuted">
            {remarks.filter(Boolean).join(' ')}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
