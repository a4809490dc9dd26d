import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteDiaryButton } from '../../components/Backup/DeleteDiaryButton';
import { useLastBackupText } from '../../components/Backup/useLastBackupText';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Footnote } from '../../components/common/Footnote';
import { Illustration } from '../../components/common/Illustration';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { useBookingCancellation } from '../../hooks/useBookingCancellation';
import type { ScreenProps } from '../../routes/rootStack';
import { selectRecords } from '../../shared/redux/diary/selectors';
import { useAppSelector } from '../../shared/redux/hooks';

export function DeleteDiaryScreen({ navigation }: ScreenProps<'DeleteDiary'>): ReactElement {
  const { t } = useTranslation();
  const lastBackupText = useLastBackupText();
  const appointments = useAppSelector(state => selectRecords(state, 'appointments'));
  const { offerCancellation } = useBookingCancellation();
  return (
    <Screen
      title={t('more.delete.title')}
      footer={
        <DeleteDiaryButton
          prepareDeletion={() => offerCancellation(appointments)}
          onDeleted={navigation.goBack}
        />
      }
    >
      <EmptyState
        illustration={<Illustration icon="trash" tone="danger" />}
        title={t('more.delete.heading')}
        message={t('more.delete.text')}
      >
        <Button
          label={t('more.delete.backUpFirst')}
          icon="archive-outline"
          variant="outline"
          onPress={() => navigation.navigate('Backup')}
        />
        <Footnote text={lastBackupText} />
      </EmptyState>
      <Notice tone="info" message={t('more.delete.accountStays')} />
    </Screen>
  );
}
