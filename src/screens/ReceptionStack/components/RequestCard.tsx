import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card';
import { Column } from '../../../components/common/Column';
import { Text } from '../../../components/common/Text';
import { ReplyBox } from '../../../components/Reception/ReplyBox';
import { RequestStatusBadge } from '../../../components/Reception/RequestStatusBadge';
import { REQUEST_TYPE_ICONS } from '../../../components/Reception/requestTypeIcons';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNow } from '../../../hooks/useNow';
import type { RequestResponse } from '../../../services/api/generated/api.schemas';
import { RecordHeading } from '../../../components/Reception/RecordHeading';
import { WithdrawButton } from './WithdrawButton';

export function RequestCard({ request }: { request: RequestResponse }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const time = formatDateTime(request.createdAt, useNow());
  return (
    <Card>
      <RecordHeading
        icon={REQUEST_TYPE_ICONS[request.type]}
        title={t(`reception.types.${request.type}`)}
        badge={<RequestStatusBadge status={request.status} />}
        lines={[
          request.practiceName,
          `${t('reception.requests.sentAt', { time })} · ${request.patientName}`,
        ]}
      />
      <Column>
        {!!request.medicationName && <Text weight="semibold">{request.medicationName}</Text>}
        {!!request.text && (
          <Text variant="secondary" color="textMuted">
            {request.text}
          </Text>
        )}
      </Column>
      <ReplyBox request={request} />
      {request.status === 'sent' && <WithdrawButton request={request} />}
    </Card>
  );
}
