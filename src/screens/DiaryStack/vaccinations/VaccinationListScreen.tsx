import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/common/IconButton';
import { ListScreen } from '../../../components/common/ListScreen';
import { useNow } from '../../../hooks/useNow';
import type { ScreenProps } from '../../../routes/rootStack';
import { getLocalDate } from '../../../shared/domain/calendarDate';
import { compareText } from '../../../shared/domain/compareText';
import { collectIds } from '../../../shared/domain/diary/references';
import {
  listDueVaccinations,
  listPendingVaccinations,
} from '../../../shared/domain/diary/vaccinationStatus';
import { selectProfileRecords } from '../../../shared/redux/diary/selectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { SectionEmptyState } from '../components/SectionEmptyState';
import { useProfileTitle } from '../hooks/useProfileTitle';
import { VaccinationRow } from './VaccinationRow';

export function VaccinationListScreen({
  route,
  navigation,
}: ScreenProps<'VaccinationList'>): ReactElement {
  const { profileId } = route.params;
  const { t } = useTranslation();
  const today = getLocalDate(useNow());
  const vaccinations = useAppSelector(state =>
    selectProfileRecords(state, 'vaccinations', profileId),
  );
  const pendingIds = collectIds(listPendingVaccinations(vaccinations));
  const dueVaccinations = listDueVaccinations(vaccinations, today);
  const dueIds = collectIds(dueVaccinations);
  const otherVaccinations = vaccinations
    .filter(({ id }) => !dueIds.has(id))
    .sort((first, second) => compareText(second.date, first.date));
  const addLabel = t('diary.vaccinations.add');
  const openForm = (): void => navigation.navigate('VaccinationForm', { profileId });
  return (
    <ListScreen
      title={useProfileTitle(t('diary.vaccinations.title'), profileId)}
      headerActions={<IconButton icon="add" variant="filled" label={addLabel} onPress={openForm} />}
      layout="rows"
      items={[...dueVaccinations, ...otherVaccinations]}
      getSectionTitle={({ id }) =>
        t(dueIds.has(id) ? 'diary.vaccinations.due' : 'diary.vaccinations.history')
      }
      renderItem={vaccination => (
        <VaccinationRow
          vaccination={vaccination}
          isPending={pendingIds.has(vaccination.id)}
          today={today}
        />
      )}
      placeholder={
        <SectionEmptyState section="vaccinations" addLabel={addLabel} onAdd={openForm} />
      }
    />
  );
}
