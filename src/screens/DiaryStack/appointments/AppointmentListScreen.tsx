import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/common/IconButton';
import { ListScreen } from '../../../components/common/ListScreen';
import { useNow } from '../../../hooks/useNow';
import type { ScreenProps } from '../../../routes/rootStack';
import { isUpcoming, sortAppointments } from '../../../shared/domain/diary/appointmentStatus';
import { selectProfileRecords } from '../../../shared/redux/diary/selectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { SectionEmptyState } from '../components/SectionEmptyState';
import { useProfileTitle } from '../hooks/useProfileTitle';
import { AppointmentRow } from './AppointmentRow';

export function AppointmentListScreen({
  route,
  navigation,
}: ScreenProps<'AppointmentList'>): ReactElement {
  const { profileId } = route.params;
  const { t } = useTranslation();
  const now = useNow();
  const appointments = useAppSelector(state =>
    selectProfileRecords(state, 'appointments', profileId),
  );
  const addLabel = t('diary.appointments.add');
  const openForm = (): void => navigation.navigate('AppointmentForm', { profileId });
  return (
    <ListScreen
      title={useProfileTitle(t('diary.appointments.title'), profileId)}
      headerActions={<IconButton icon="add" variant="filled" label={addLabel} onPress={openForm} />}
      layout="rows"
      items={sortAppointments(appointments, now)}
      getSectionTitle={appointment =>
        t(isUpcoming(appointment, now) ? 'diary.appointments.upcoming' : 'diary.appointments.past')
      }
      renderItem={appointment => <AppointmentRow appointment={appointment} now={now} />}
      placeholder={
        <SectionEmptyState section="appointments" addLabel={addLabel} onAdd={openForm} />
      }
    />
  );
}
