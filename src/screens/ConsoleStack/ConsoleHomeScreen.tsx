import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Grid } from '../../components/common/Grid';
import { Screen } from '../../components/common/Screen';
import { LoadingPlaceholder } from '../../components/Reception/LoadingPlaceholder';
import { StaleNotice } from '../../components/Reception/StaleNotice';
import {
  useGetConsoleSummary,
  useGetPractice,
  useGetPracticeProfile,
} from '../../services/api/generated/api';
import { ConsoleMenu } from './components/home/ConsoleMenu';
import { CountTile } from './components/home/CountTile';
import { StatusCard } from './components/home/StatusCard';
import { usePracticeId } from './hooks/usePracticeId';

export function ConsoleHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const practiceId = usePracticeId();
  const practice = useGetPractice(practiceId);
  const profile = useGetPracticeProfile(practiceId);
  const summary = useGetConsoleSummary(practiceId);
  const query = {
    data:
      practice.data && profile.data && summary.data
        ? { practice: practice.data, profile: profile.data, summary: summary.data }
        : undefined,
    error: practice.error ?? profile.error ?? summary.error,
    refetch: () => Promise.all([practice.refetch(), profile.refetch(), summary.refetch()]),
  };
  const { data } = query;
  return (
    <Screen title={t('console.title')} hasBand onRefresh={query.refetch}>
      {data ? (
        <>
          <StatusCard practice={data.practice} waitingStatus={data.profile.waitingStatus} />
          <StaleNotice error={query.error} onRetry={query.refetch} />
          <Grid>
            <CountTile
              icon="file-tray-full"
              tone="info"
              count={data.summary.newRequestCount}
              label={t('console.home.newRequests', { count: data.summary.newRequestCount })}
              onPress={() => navigation.navigate('ConsoleInbox')}
            />
            <CountTile
              icon="calendar"
              tone="accent"
              count={data.summary.todayBookingCount}
              label={t('console.home.bookingsToday', { count: data.summary.todayBookingCount })}
              onPress={() => navigation.navigate('ConsoleSchedule')}
            />
          </Grid>
          <ConsoleMenu practice={data.practice} summary={data.summary} />
          <Button
            label={t('console.home.preview')}
            icon="eye-outline"
            variant="outline"
            onPress={() => navigation.navigate('ProviderDetail', { practiceId, isPreview: true })}
          />
        </>
      ) : (
        <LoadingPlaceholder error={query.error} onRetry={query.refetch} />
      )}
    </Screen>
  );
}
