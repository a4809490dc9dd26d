import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { Touchable } from '../../../components/common/Touchable';
import type { PracticeDetail } from '../../../services/api/generated/api.schemas';
import { NewsCard } from '../components/NewsCard';
import { useMarkNewsRead } from '../hooks/useMarkNewsRead';

const PREVIEW_ITEM_COUNT = 3;

export function NewsSection({ practice }: { practice: PracticeDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useMarkNewsRead(practice.id);
  const openNews = (): void => navigation.navigate('ProviderNews', { practiceId: practice.id });
  return (
    <>
      <SectionHeader
        title={t('providers.news.title')}
        action={{ label: t('common.showAll'), onPress: openNews }}
      />
      {practice.news.slice(0, PREVIEW_ITEM_COUNT).map(item => (
        <Touchable key={item.id} onPress={openNews}>
          <NewsCard item={item} isShortened />
        </Touchable>
      ))}
    </>
  );
}
