import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/common/IconButton';
import { ListScreen } from '../../../components/common/ListScreen';
import { useNow } from '../../../hooks/useNow';
import type { ScreenProps } from '../../../routes/rootStack';
import { getLocalDate } from '../../../shared/domain/calendarDate';
import {
  getMedicationStatus,
  sortMedications,
} from '../../../shared/domain/diary/medicationStatus';
import { selectProfileRecords } from '../../../shared/redux/diary/selectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { SectionEmptyState } from '../components/SectionEmptyState';
import { useProfileTitle } from '../hooks/useProfileTitle';
import { MedicationRow } from './MedicationRow';

export function MedicationListScreen({
  route,
  navigation,
}: ScreenProps<'MedicationList'>): ReactElement {
  const { profileId } = route.params;
  const { t } = useTranslation();
  const today = getLocalDate(useNow());
  const medications = useAppSelector(state =>
    selectProfileRecords(state, 'medications', profileId),
  );
  const addLabel = t('diary.medications.add');
  const openForm = (): void => navigation.navigate('MedicationForm', { profileId });
  return (
    <ListScreen
      title={useProfileTitle(t('diary.medications.title'), profileId)}
      headerActions={<IconButton icon="add" variant="filled" label={addLabel} onPress={openForm} />}
      layout="rows"
      items={sortMedications(medications, today)}
      getSectionTitle={medication =>
        t(`diary.medications.status.${getMedicationStatus(medication, today)}`)
      }
      renderItem={medication => <MedicationRow medication={medication} today={today} />}
      placeholder={<SectionEmptyState section="medications" addLabel={addLabel} onAdd={openForm} />}
    />
  );
}
