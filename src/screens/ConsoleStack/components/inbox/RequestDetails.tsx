import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../../components/common/Card';
import { Column } from '../../../../components/common/Column';
import { Divider } from '../../../../components/common/Divider';
import { Text } from '../../../../components/common/Text';
import { ReplyBox } from '../../../../components/Reception/ReplyBox';
import { markGermanTime } from '../../../../components/Providers/describeProvider';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useNow } from '../../../../hooks/useNow';
import type { RequestResponse } from '../../../../services/api/generated/api.schemas';
import { PatientDetails } from '../PatientDetails';
import { RequestHeading } from './RequestHeading';

export function RequestDetails({ request }: { request: RequestResponse }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const now = useNow();
  const { medicationName, text } = request;
  return (
    <Card>
      <PatientDetails patient={request} />
      <Divider />
      <RequestHeading
        request={request}
        title={t(`reception.types.${request.type}`)}
        details={t('console.request.received', {
          time: markGermanTime(formatDateTime(request.createdAt, now, 'berlin'), now),
        })}
      />
      <Column gap="xs">
        {!!medicationName && (
          <Text selectable weight="bold">
            {medicationName}
          </Text>
        )}
        {text !== '' && <Text selectable>{text}</Text>}
      </Column>
      <ReplyBox request={request} />
    </Card>
  );
}
