import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Illustration } from '../../components/common/Illustration';
import { Screen } from '../../components/common/Screen';
import type { ScreenProps } from '../../routes/rootStack';
import { useGetPractice } from '../../services/api/generated/api';
import { QueryScreen } from './components/QueryScreen';
import { SlotSeriesEditor } from './components/schedule/SlotSeriesEditor';
import { usePracticeId } from './hooks/usePracticeId';

export function SlotSeriesScreen({ navigation }: ScreenProps<'ConsoleSlotSeries'>): ReactElement {
  const { t } = useTranslation();
  const query = useGetPractice(usePracticeId());
  return (
    <QueryScreen title={t('console.series.title')} query={query}>
      {practice =>
        practice.hours.length > 0 ? (
          <SlotSeriesEditor practice={practice} />
        ) : (
          <Screen title={t('console.series.title')}>
            <EmptyState
              illustration={<Illustration icon="time" />}
              title={t('console.series.noHours.title')}
              message={t('console.series.noHours.message')}
            >
              <Button
                label={t('console.hours.title')}
                onPress={() => navigation.navigate('ConsoleHours')}
              />
            </EmptyState>
          </Screen>
        )
      }
    </QueryScreen>
  );
}
