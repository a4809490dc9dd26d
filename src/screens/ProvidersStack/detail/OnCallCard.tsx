import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CallButton } from '../../../components/common/CallButton';
import { IconCircle } from '../../../components/common/IconCircle';
import { ListCard } from '../../../components/common/ListCard';
import { ListRow } from '../../../components/common/ListRow';

export function OnCallCard({ phoneNumber }: { phoneNumber: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard>
      <ListRow
        caption={t('providers.contact.onCall')}
        title={phoneNumber}
        titleVariant="cardTitle"
        titleWeight="bold"
        leading={<IconCircle icon="moon" tone="danger" />}
        trailing={<CallButton name={t('providers.contact.onCall')} phoneNumber={phoneNumber} />}
      />
    </ListCard>
  );
}
