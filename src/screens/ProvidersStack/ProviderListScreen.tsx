import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/IconButton';
import { ListScreen } from '../../components/common/ListScreen';
import { useNow } from '../../hooks/useNow';
import { useSavedProviders } from '../../hooks/useSavedProviders';
import { findNextAppointment } from '../../shared/domain/diary/appointmentStatus';
import { selectRecords } from '../../shared/redux/diary/selectors';
import { useAppSelector } from '../../shared/redux/hooks';
import { NextAppointmentCard } from './components/NextAppointmentCard';
import { NoProviders } from './components/NoProviders';
import { ProviderCard } from './components/ProviderCard';
import { RefreshStatus } from './components/RefreshStatus';
import { useListRefresh } from './hooks/useListRefresh';

export function ProviderListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const providers = useSavedProviders();
  const { fetchedAt, error, refresh } = useListRefresh();
  const appointments = useAppSelector(state => selectRecords(state, 'appointments'));
  const nextAppointment = findNextAppointment(appointments, now);

  return (
    <ListScreen
      title={t('common.tabs.providers')}
      hasBand
      headerActions={
        <>
          {providers.length > 1 && (
            <IconButton
              icon="swap-vertical"
              label={t('providers.reorder.title')}
              onPress={() => navigation.navigate('ReorderProviders')}
            />
          )}
          <IconButton
            icon="add"
            variant="filled"
            label={t('providers.add.title')}
            onPress={() => navigation.navigate('AddProvider')}
          />
        </>
      }
      onRefresh={refresh}
      listHeader={nextAppointment && <NextAppointmentCard appointment={nextAppointment} />}
      items={providers}
      renderItem={provider => <ProviderCard provider={provider} />}
      placeholder={<NoProviders />}
      listFooter={<RefreshStatus fetchedAt={fetchedAt} error={error} onRetry={refresh} />}
    />
  );
}
