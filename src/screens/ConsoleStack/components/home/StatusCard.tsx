import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../../components/common/Card';
import { Column } from '../../../../components/common/Column';
import { Divider } from '../../../../components/common/Divider';
import { Row } from '../../../../components/common/Row';
import { SegmentedControl } from '../../../../components/common/SegmentedControl';
import { Text } from '../../../../components/common/Text';
import { showErrorToast } from '../../../../components/common/toast';
import { StatusLine } from '../../../../components/Providers/StatusLine';
import { useNow } from '../../../../hooks/useNow';
import { updateWaitingStatus } from '../../../../services/api/generated/api';
import type {
  PracticeDetail,
  WaitingLevel,
  WaitingStatusResponse,
} from '../../../../services/api/generated/api.schemas';
import { getErrorMessage } from '../../../../services/api/getErrorMessage';
import { getOpenStatus } from '../../../../shared/domain/practice/openStatus';
import { getWaitingLevel } from '../../../../shared/domain/practice/waitingStatus';
import { useConsoleMutation } from '../../hooks/useConsoleMutation';
import { FeatureOffNotice } from '../FeatureOffNotice';

interface StatusCardProps {
  practice: PracticeDetail;
  /** From the staff's profile, which has it even while patients do not see it. */
  waitingStatus: WaitingStatusResponse | null;
}

const WAITING_LEVELS = ['low', 'medium', 'high', 'closed'] as const;

function describeAge(status: WaitingStatusResponse | null, now: Date, t: TFunction): string {
  if (status === null || getWaitingLevel(status, now) === 'unknown') {
    return t(status === null ? 'console.waiting.notSet' : 'console.waiting.expired');
  }
  const minutes = Math.round((now.getTime() - Date.parse(status.updatedAt)) / 60_000);
  return minutes < 1 ? t('console.waiting.justNow') : t('console.waiting.age', { minutes });
}

export function StatusCard({ practice, waitingStatus }: StatusCardProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const {
    mutate,
    isPending,
    variables: pendingLevel,
  } = useConsoleMutation({
    mutationFn: (level: WaitingLevel) => updateWaitingStatus(practice.id, { level }),
    onError: error => showErrorToast(getErrorMessage(error)),
    // Quick successive taps reach the server in order.
    scope: { id: 'waitingStatus' },
  });
  const savedLevel = getWaitingLevel(waitingStatus, now);
  return (
    <Card>
      <Column>
        <Text role="heading" variant="screenTitle">
          {practice.name}
        </Text>
        <StatusLine status={getOpenStatus(practice, now)} />
      </Column>
      <Divider />
      <Column gap="sm">
        <Row wrap justify="space-between">
          <Text variant="label">{t('console.waiting.title')}</Text>
          <Text variant="caption" color={savedLevel === 'unknown' ? 'warning' : 'textMuted'}>
            {describeAge(waitingStatus, now, t)}
          </Text>
        </Row>
        <SegmentedControl
          label={t('console.waiting.title')}
          options={WAITING_LEVELS.map(value => ({
            value,
            label: t(`console.waiting.levels.${value}`),
          }))}
          value={isPending ? pendingLevel : savedLevel === 'unknown' ? null : savedLevel}
          onChange={level => mutate(level)}
        />
      </Column>
      <FeatureOffNotice feature="waitingRoom" />
    </Card>
  );
}
