import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../../components/common/Card';
import { Field } from '../../../../components/common/Field';
import { Notice } from '../../../../components/common/Notice';
import { Text } from '../../../../components/common/Text';
import type { RequestStatus } from '../../../../services/api/generated/api.schemas';

interface StatusConflictNoticeProps {
  /** The status that a colleague or the patient has set. */
  status: RequestStatus;
  unsentReply: string;
  onContinue: () => void;
}

export function StatusConflictNotice({
  status,
  unsentReply,
  onContinue,
}: StatusConflictNoticeProps): ReactElement {
  const { t } = useTranslation();
  const continueAction = { label: t('console.request.conflict.continue'), onPress: onContinue };
  return (
    <>
      <Notice
        tone="warning"
        title={status === 'sent' ? undefined : t(`console.request.conflict.${status}`)}
        message={t('console.request.conflict.nothingSent')}
        action={status === 'accepted' ? continueAction : undefined}
      />
      {unsentReply !== '' && (
        <Card>
          <Field label={t('console.request.conflict.unsentReply')}>
            <Text selectable>{unsentReply}</Text>
          </Field>
        </Card>
      )}
    </>
  );
}
