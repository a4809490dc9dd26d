import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tile } from '../../../components/common/Tile';
import { useNow } from '../../../hooks/useNow';
import { getLocalDate } from '../../../shared/domain/calendarDate';
import { isMedicationCurrent } from '../../../shared/domain/diary/medication';
import { selectProfileRecords } from '../../../shared/redux/diary/selectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { SECTION_APPEARANCE } from '../sectionAppearance';

export function MedicationTile({ profileId }: { profileId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = getLocalDate(useNow());
  const medications = useAppSelector(state =>
    selectProfileRecords(state, 'medications', profileId),
  );
  const count = medications.filter(medication => isMedicationCurrent(medication, today)).length;
  const summary =
    count > 0
      ? t('diary.medications.activeCount', { count })
      : t(medications.length > 0 ? 'diary.medications.noneActive' : 'diary.noneYet');
  return (
    <Tile
      {...SECTION_APPEARANCE.medications}
      title={t('diary.medications.title')}
      summary={summary}
      onPress={() => navigation.navigate('MedicationList', { profileId })}
    />
  );
}
