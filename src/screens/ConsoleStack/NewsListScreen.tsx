import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Column } from '../../components/common/Column';
import { EmptyState } from '../../components/common/EmptyState';
import { Illustration } from '../../components/common/Illustration';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { Text } from '../../components/common/Text';
import { markGermanTime } from '../../components/Providers/describeProvider';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { usePagedList } from '../../hooks/usePagedList';
import { capitalize } from '../../locales/formatter';
import type { ScreenProps } from '../../routes/rootStack';
import { getListNewsQueryKey, listNews } from '../../services/api/generated/api';
import { ConsoleListScreen } from './components/ConsoleListScreen';
import { usePracticeId } from './hooks/usePracticeId';

export function NewsListScreen({ navigation }: ScreenProps<'ConsoleNews'>): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const now = useNow();
  const practiceId = usePracticeId();
  const list = usePagedList(getListNewsQueryKey(practiceId), cursor =>
    listNews(practiceId, { cursor }),
  );
  return (
    <ConsoleListScreen
      title={t('console.news.title')}
      list={list}
      renderItem={item => (
        <ListCard>
          <ListRow
            title={item.title}
            titleWeight="bold"
            onPress={() => navigation.navigate('ConsoleNewsEditor', { item })}
          >
            <Column gap="xs">
              <Text variant="secondary" numberOfLines={2}>
                {item.body}
              </Text>
              <Text variant="caption" color="textMuted">
                {capitalize(markGermanTime(formatDateTime(item.publishedAt, now, 'berlin'), now))}
              </Text>
            </Column>
          </ListRow>
        </ListCard>
      )}
      emptyState={
        <EmptyState
          illustration={<Illustration icon="megaphone" />}
          title={t('console.news.empty.title')}
          message={t('console.news.empty.message')}
        />
      }
      footer={
        <Button
          label={t('console.news.add')}
          icon="create-outline"
          onPress={() => navigation.navigate('ConsoleNewsEditor')}
        />
      }
    />
  );
}
