import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tile } from '../../../components/common/Tile';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNow } from '../../../hooks/useNow';
import { formatVitalUnit, formatVitalValues } from '../../../locales/vitalFormatter';
import { getLocalDate } from '../../../shared/domain/calendarDate';
import { getVitalUnit } from '../../../shared/domain/diary/vitalReading';
import { createSample } from '../../../shared/domain/vitalChart/samples';
import { selectHistoryStatus } from '../../../shared/redux/diary/selectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { SECTION_APPEARANCE } from '../sectionAppearance';
import { selectLatestReading } from './selectLatestReading';

export function VitalsTile({ profileId }: { profileId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = getLocalDate(useNow());
  const status = useAppSelector(selectHistoryStatus);
  const glucoseUnit = useAppSelector(state => state.settings.glucoseUnit);
  const reading = useAppSelector(state => selectLatestReading(state, profileId));

  function getSummary(): string {
    if (status !== 'ready') {
      return t(status === 'loading' ? 'common.loading' : 'diary.vitals.unavailable');
    }
    if (reading === undefined) {
      return t('diary.noneYet');
    }
    const unit = getVitalUnit(reading.type, glucoseUnit);
    const value = formatVitalValues(createSample(reading, glucoseUnit).values, unit, formatter);
    const date = formatter.formatRelativeDate(getLocalDate(reading.takenAt), today);
    return `${value} ${formatVitalUnit(unit, formatter)} · ${date}`;
  }

  return (
    <Tile
      {...SECTION_APPEARANCE.vitals}
      title={t('diary.vitals.title')}
      summary={getSummary()}
      onPress={() => navigation.navigate('Vitals', { profileId, type: reading?.type })}
    />
  );
}
