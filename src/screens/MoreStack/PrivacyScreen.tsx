import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/common/ListCard';
import { Screen } from '../../components/common/Screen';
import { InfoCard } from '../../components/common/InfoCard';
import { LegalNoticeRow } from './components/LegalNoticeRow';

const TOPICS = [
  { key: 'diary', icon: 'lock-closed' },
  { key: 'directory', icon: 'search' },
  { key: 'location', icon: 'location' },
  { key: 'account', icon: 'person' },
  { key: 'requests', icon: 'paper-plane' },
  { key: 'notifications', icon: 'notifications' },
  { key: 'deletion', icon: 'trash' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('more.privacy.title')} hasBand>
      {TOPICS.map(({ key, icon }) => (
        <InfoCard
          key={key}
          icon={icon}
          title={t(`more.privacy.${key}.title`)}
          text={t(`more.privacy.${key}.text`)}
        />
      ))}
      <ListCard>
        <LegalNoticeRow />
      </ListCard>
    </Screen>
  );
}
