import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CallableRow } from '../../../components/common/CallableRow';
import { IconCircle } from '../../../components/common/IconCircle';
import { ListCard } from '../../../components/common/ListCard';

export function OnCallCard({ phoneNumber }: { phoneNumber: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard>
      <CallableRow
        caption={t('providers.contact.onCall')}
        title={phoneNumber}
        titleVariant="cardTitle"
        titleWeight="bold"
        leading={<IconCircle icon="moon" tone="danger" />}
        phoneNumber={phoneNumber}
        calleeName={t('providers.contact.onCall')}
      />
    </ListCard>
  );
}
