import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { IconButton } from '../../../components/common/IconButton';
import { ListScreen } from '../../../components/common/ListScreen';
import { Notice } from '../../../components/common/Notice';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { DeletedRecordScreen } from '../../../components/Diary/DeletedRecordScreen';
import { useNow } from '../../../hooks/useNow';
import type { ScreenProps } from '../../../routes/rootStack';
import { addDays, getLocalDate } from '../../../shared/domain/calendarDate';
import { listDoseDays, type DoseEntry } from '../../../shared/domain/doses/doseHistory';
import {
  selectDoseHistory,
  selectHistoryStatus,
  selectRecord,
} from '../../../shared/redux/diary/selectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { DoseCounts } from '../doses/DoseCounts';
import { DoseDayRow } from '../doses/DoseDayRow';
import { DoseSheet } from '../doses/DoseSheet';
import { HistoryNotice } from '../components/HistoryNotice';
import { useProfileTitle } from '../hooks/useProfileTitle';
import { MedicationCard } from './MedicationCard';
import { PrescriptionCard } from '../refill/PrescriptionCard';
import { RefillWarnings } from '../refill/RefillWarnings';
import { StockCard } from '../refill/StockCard';

const INITIAL_DAY_COUNT = 14;

export function MedicationDetailScreen({
  route,
  navigation,
}: ScreenProps<'MedicationDetail'>): ReactElement {
  const { medicationId } = route.params;
  const { t } = useTranslation();
  const now = useNow();
  const medication = useAppSelector(state => selectRecord(state, 'medications', medicationId));
  const marks = useAppSelector(state => selectDoseHistory(state, medicationId));
  const isHistoryReady = useAppSelector(selectHistoryStatus) === 'ready';
  const [dayCount, setDayCount] = useState(INITIAL_DAY_COUNT);
  const [selectedDose, setSelectedDose] = useState<DoseEntry | null>(null);
  const title = useProfileTitle(t('daily.medication.title'), medication?.profileId);
  if (medication === undefined) {
    return <DeletedRecordScreen title={title} />;
  }

  const { profileId, doseTimes, startDate } = medication;
  const today = getLocalDate(now);
  const firstDate = addDays(today, 1 - dayCount);
  const days = isHistoryReady ? listDoseDays(medication, marks, firstDate, now) : [];
  const hasHistory = doseTimes.length > 0 || marks.length > 0;
  const hasEarlierDays = hasHistory && (marks.at(-1)?.date ?? startDate) < firstDate;
  const openForm = (): void => navigation.navigate('MedicationForm', { profileId, medicationId });
  const emptyHistory = hasHistory ? (
    <Notice tone="info" message={t('daily.medication.noDoses')} />
  ) : (
    <Notice
      tone="info"
      message={t('daily.medication.noDoseTimes')}
      action={{ label: t('daily.medication.addDoseTimes'), onPress: openForm }}
    />
  );

  return (
    <ListScreen
      title={title}
      hasBand
      headerActions={
        <IconButton icon="create-outline" label={t('diary.medications.edit')} onPress={openForm} />
      }
      layout="rows"
      items={days.map(day => ({ ...day, id: day.date }))}
      renderItem={day => <DoseDayRow day={day} today={today} onSelect={setSelectedDose} />}
      placeholder={isHistoryReady ? emptyHistory : <HistoryNotice />}
      listHeader={
        <>
          <MedicationCard medication={medication} />
          <RefillWarnings
            profileId={profileId}
            medicationId={medicationId}
            placeholder={<PrescriptionCard medication={medication} />}
          />
          <StockCard medication={medication} />
          <SectionHeader title={t('daily.medication.history', { count: dayCount })} />
          {days.length > 0 && <DoseCounts days={days} />}
          {selectedDose && <DoseSheet dose={selectedDose} onClose={() => setSelectedDose(null)} />}
        </>
      }
      listFooter={
        hasEarlierDays && (
          <Button
            label={t('daily.medication.showEarlier')}
            variant="outline"
            onPress={() => setDayCount(dayCount * 2)}
          />
        )
      }
    />
  );
}
