import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import about from '../../assets/generated/about.json';
import { EmptyState } from '../../components/common/EmptyState';
import { Footnote } from '../../components/common/Footnote';
import { Icon } from '../../components/common/Icon';
import { Illustration } from '../../components/common/Illustration';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import type { ScreenProps } from '../../routes/rootStack';
import { LegalNoticeRow } from './components/LegalNoticeRow';

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('more.about.title')} hasBand>
      <EmptyState
        illustration={<Illustration icon="chatbubble-ellipses" />}
        title={t('more.appName')}
        message={t('more.about.subtitle')}
      >
        <Footnote text={t('more.about.version', { version: about.version })} />
      </EmptyState>
      <Notice tone="info" message={t('more.about.disclaimer')} />
      <ListCard>
        <LegalNoticeRow />
        <ListRow
          leading={<Icon name="document-text-outline" size={22} />}
          title={t('more.about.licences')}
          onPress={() => navigation.navigate('Licences')}
        />
      </ListCard>
    </Screen>
  );
}
