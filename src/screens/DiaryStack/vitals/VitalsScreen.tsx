import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { ChipGroup } from '../../../components/common/ChipGroup';
import { IconButton } from '../../../components/common/IconButton';
import { ListScreen } from '../../../components/common/ListScreen';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNow } from '../../../hooks/useNow';
import type { ScreenProps } from '../../../routes/rootStack';
import { getLocalDate } from '../../../shared/domain/calendarDate';
import { VITAL_TYPES } from '../../../shared/domain/diary/vitalReading';
import { selectHistoryStatus, selectReadings } from '../../../shared/redux/diary/selectors';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { updateSettings } from '../../../shared/redux/settingsSlice';
import { SectionEmptyState } from '../components/SectionEmptyState';
import { useProfileTitle } from '../hooks/useProfileTitle';
import { ChartCard } from './ChartCard';
import { GlucoseUnitControl } from './GlucoseUnitControl';
import { HistoryPlaceholder } from './HistoryPlaceholder';
import { ReadingRow } from './ReadingRow';

export function VitalsScreen({ route, navigation }: ScreenProps<'Vitals'>): ReactElement {
  const { profileId, type = 'bp' } = route.params;
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const dispatch = useAppDispatch();
  const now = useNow();
  const status = useAppSelector(selectHistoryStatus);
  const glucoseUnit = useAppSelector(state => state.settings.glucoseUnit);
  const readings = useAppSelector(state => selectReadings(state, profileId, type));
  const newestFirst = useMemo(() => [...readings].reverse(), [readings]);
  const addLabel = t(`diary.vitals.add.${type}`);
  const openForm = (): void => navigation.navigate('ReadingForm', { profileId, type });
  const openTransfer = (): void => navigation.navigate('VitalsTransfer', { profileId });

  return (
    <ListScreen
      title={useProfileTitle(t('diary.vitals.title'), profileId)}
      headerActions={
        status === 'ready' && (
          <>
            <IconButton
              icon="swap-horizontal"
              label={t('daily.transfer.title')}
              onPress={openTransfer}
            />
            <IconButton icon="add" variant="filled" label={addLabel} onPress={openForm} />
          </>
        )
      }
      listHeader={
        <>
          <ChipGroup
            label={t('diary.vitals.type')}
            container="screen"
            options={VITAL_TYPES.map(value => ({ value, label: t(`diary.vitals.types.${value}`) }))}
            value={type}
            onChange={value => navigation.setParams({ type: value })}
          />
          {readings.length > 0 && (
            <ChartCard
              key={type}
              type={type}
              readings={readings}
              glucoseUnit={glucoseUnit}
              now={now}
            />
          )}
          {type === 'glucose' && readings.length > 0 && (
            <GlucoseUnitControl
              container="screen"
              value={glucoseUnit}
              onChange={unit => dispatch(updateSettings({ glucoseUnit: unit }))}
            />
          )}
        </>
      }
      layout="rows"
      items={newestFirst}
      getSectionTitle={reading => formatDate(getLocalDate(reading.takenAt), 'monthYear')}
      renderItem={reading => <ReadingRow reading={reading} glucoseUnit={glucoseUnit} now={now} />}
      placeholder={
        status === 'ready' ? (
          <SectionEmptyState section="vitals" addLabel={addLabel} onAdd={openForm}>
            <Button label={t('daily.import.title')} variant="tonal" onPress={openTransfer} />
          </SectionEmptyState>
        ) : (
          <HistoryPlaceholder status={status} />
        )
      }
    />
  );
}
