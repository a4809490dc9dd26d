import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tile } from '../../../components/common/Tile';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNow } from '../../../hooks/useNow';
import { getLocalDate } from '../../../shared/domain/calendarDate';
import { getDueStatus, listDueVaccinations } from '../../../shared/domain/diary/vaccinationStatus';
import { selectProfileRecords } from '../../../shared/redux/diary/selectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { SECTION_APPEARANCE } from '../sectionAppearance';

export function VaccinationTile({ profileId }: { profileId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const today = getLocalDate(useNow());
  const vaccinations = useAppSelector(state =>
    selectProfileRecords(state, 'vaccinations', profileId),
  );
  const [due] = listDueVaccinations(vaccinations, today);

  function getSummary(): string {
    if (due === undefined) {
      const count = vaccinations.length;
      return count > 0 ? t('diary.vaccinations.count', { count }) : t('diary.noneYet');
    }
    const { vaccine, nextDue } = due;
    return getDueStatus(nextDue, today) === 'overdue'
      ? t('diary.vaccinations.summaryOverdue', { vaccine })
      : t('diary.vaccinations.summaryDue', { vaccine, month: formatDate(nextDue, 'month') });
  }

  return (
    <Tile
      {...SECTION_APPEARANCE.vaccinations}
      title={t('diary.vaccinations.title')}
      summary={getSummary()}
      summaryColor={due && 'warning'}
      onPress={() => navigation.navigate('VaccinationList', { profileId })}
    />
  );
}
