import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListCard } from '../../../components/common/ListCard';
import { ListRow } from '../../../components/common/ListRow';
import { KindIcon } from '../../../components/Providers/KindIcon';
import type { Appointment } from '../../../shared/domain/diary/appointment';
import { selectRecord } from '../../../shared/redux/diary/selectors';
import { useAppSelector } from '../../../shared/redux/hooks';

/** Opens the appointment's provider if that is saved or in the directory. */
export function ProviderRow({ appointment }: { appointment: Appointment }): ReactElement | null {
  const navigation = useNavigation();
  const { providerId, providerName, practiceId } = appointment;
  const provider = useAppSelector(state => selectRecord(state, 'providers', providerId));
  const name = provider?.name ?? providerName;
  if (name === '') {
    return null;
  }
  const params = provider ? { providerId: provider.id } : practiceId !== null && { practiceId };
  return (
    <ListCard>
      <ListRow
        leading={<KindIcon kind={provider?.kind ?? 'doctor'} />}
        title={name}
        onPress={params ? () => navigation.navigate('ProviderDetail', params) : undefined}
      />
    </ListCard>
  );
}
