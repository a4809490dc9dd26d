import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Illustration } from '../../components/common/Illustration';
import type { ScreenProps } from '../../routes/rootStack';
import { useGetPractice } from '../../services/api/generated/api';
import { AbsenceListCard } from './components/absences/AbsenceListCard';
import { ConsoleListScreen } from './components/ConsoleListScreen';
import { usePracticeId } from './hooks/usePracticeId';

export function AbsenceListScreen({ navigation }: ScreenProps<'ConsoleAbsences'>): ReactElement {
  const { t } = useTranslation();
  const { data, error, refetch } = useGetPractice(usePracticeId());
  return (
    <ConsoleListScreen
      title={t('console.absences.title')}
      list={{ items: data?.absences, error, refetch }}
      renderItem={absence => <AbsenceListCard absence={absence} />}
      emptyState={
        <EmptyState
          illustration={<Illustration icon="sunny" tone="warning" />}
          title={t('console.absences.empty.title')}
          message={t('console.absences.empty.message')}
        />
      }
      footer={
        <Button
          label={t('console.absences.add')}
          icon="add"
          onPress={() => navigation.navigate('ConsoleAbsenceEditor')}
        />
      }
    />
  );
}
