import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { ChipGroup } from '../../../components/common/ChipGroup';
import { Footnote } from '../../../components/common/Footnote';
import { InfoCard } from '../../../components/common/InfoCard';
import { Screen } from '../../../components/common/Screen';
import { useNow } from '../../../hooks/useNow';
import type { ScreenProps } from '../../../routes/rootStack';
import { getLocalDate } from '../../../shared/domain/calendarDate';
import { compareText } from '../../../shared/domain/compareText';
import {
  getSummaryPeriod,
  SUMMARY_MONTH_COUNTS,
  type OptionalSection,
} from '../../../shared/domain/documents/summaryOptions';
import { toggleItem } from '../../../shared/domain/toggleItem';
import { selectProfileRecords, selectRecord } from '../../../shared/redux/diary/selectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { SummaryNotes } from './SummaryNotes';
import { SummarySections } from './SummarySections';

const DEFAULT_MONTH_COUNT = 3;

export function DoctorSummaryScreen({
  route,
  navigation,
}: ScreenProps<'DoctorSummary'>): ReactElement {
  const { profileId } = route.params;
  const { t } = useTranslation();
  const today = getLocalDate(useNow());
  const profileName = useAppSelector(state => selectRecord(state, 'profiles', profileId)?.name);
  const allNotes = useAppSelector(state => selectProfileRecords(state, 'notes', profileId));
  const [monthCount, setMonthCount] = useState(DEFAULT_MONTH_COUNT);
  const [excludedSections, setExcludedSections] = useState<OptionalSection[]>([]);
  const [chosenNoteIds, setChosenNoteIds] = useState<string[]>([]);
  const period = useMemo(() => getSummaryPeriod(monthCount, today), [monthCount, today]);
  const notes = allNotes
    .filter(note => note.date >= period.from)
    .sort((first, second) => compareText(second.date, first.date));

  function openPreview(): void {
    const noteIds = notes.map(note => note.id).filter(id => chosenNoteIds.includes(id));
    const options = { monthCount, excludedSections, noteIds };
    navigation.navigate('DocumentPreview', { kind: 'summary', profileId, ...options });
  }

  return (
    <Screen
      title={t('daily.summary.title')}
      hasBand
      footer={
        <Button label={t('daily.summary.preview')} icon="document-text" onPress={openPreview} />
      }
    >
      <InfoCard
        icon="document-text"
        title={profileName || t('daily.summary.tileSummary')}
        text={t('daily.summary.introduction')}
      >
        <ChipGroup
          label={t('daily.document.period')}
          options={SUMMARY_MONTH_COUNTS.map(count => ({
            value: count,
            label:
              count < 12
                ? t('daily.summary.months', { count })
                : t('daily.summary.years', { count: count / 12 }),
          }))}
          value={monthCount}
          onChange={setMonthCount}
        />
      </InfoCard>
      <SummarySections
        profileId={profileId}
        period={period}
        excludedSections={excludedSections}
        onToggle={section => setExcludedSections(toggleItem(excludedSections, section))}
      />
      <SummaryNotes
        notes={notes}
        chosenIds={chosenNoteIds}
        onToggle={id => setChosenNoteIds(toggleItem(chosenNoteIds, id))}
      />
      <Footnote icon="lock-closed" text={t('daily.summary.privacy')} />
    </Screen>
  );
}
