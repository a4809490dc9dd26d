import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLastBackupText } from '../../../components/Backup/useLastBackupText';
import { Icon } from '../../../components/common/Icon';
import { ListCard } from '../../../components/common/ListCard';
import { ListRow } from '../../../components/common/ListRow';
import { SectionHeader } from '../../../components/common/SectionHeader';

export function DiarySection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lastBackupText = useLastBackupText();
  return (
    <>
      <SectionHeader title={t('more.diarySection')} />
      <ListCard>
        <ListRow
          leading={<Icon name="archive-outline" size={22} />}
          title={t('more.backup.title')}
          subtitle={lastBackupText}
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          leading={<Icon name="trash-outline" size={22} color="danger" />}
          title={t('more.delete.title')}
          titleColor="danger"
          onPress={() => navigation.navigate('DeleteDiary')}
        />
      </ListCard>
    </>
  );
}
