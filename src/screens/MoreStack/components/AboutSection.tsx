import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/common/Icon';
import { ListCard } from '../../../components/common/ListCard';
import { ListRow } from '../../../components/common/ListRow';
import { SectionHeader } from '../../../components/common/SectionHeader';

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title={t('more.appName')} />
      <ListCard>
        <ListRow
          leading={<Icon name="star-outline" size={22} />}
          title={t('more.rateApp')}
          onPress={() => navigation.navigate('AppFeedback')}
        />
        <ListRow
          leading={<Icon name="shield-checkmark-outline" size={22} />}
          title={t('more.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          leading={<Icon name="information-circle-outline" size={22} />}
          title={t('more.about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
    </>
  );
}
