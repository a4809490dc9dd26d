import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/common/Icon';
import { ListCard } from '../../../components/common/ListCard';
import { ListRow } from '../../../components/common/ListRow';
import { OptionRow } from '../../../components/common/OptionRow';
import { SectionHeader } from '../../../components/common/SectionHeader';
import type { DateRange } from '../../../shared/domain/calendarDate';
import type { OptionalSection } from '../../../shared/domain/documents/summaryOptions';
import { selectHistoryStatus, selectProfileRecords } from '../../../shared/redux/diary/selectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectVitalSeries } from '../../../shared/redux/vitals/selectors';
import { HistoryNotice } from '../components/HistoryNotice';

interface SummarySectionsProps {
  profileId: string;
  /** Must keep its identity between renders. */
  period: DateRange;
  excludedSections: OptionalSection[];
  onToggle: (section: OptionalSection) => void;
}

export function SummarySections({
  profileId,
  period,
  excludedSections,
  onToggle,
}: SummarySectionsProps): ReactElement {
  const { t } = useTranslation();
  const isHistoryReady = useAppSelector(selectHistoryStatus) === 'ready';
  const vitals = useAppSelector(state => selectVitalSeries(state, profileId, period));
  const vaccinations = useAppSelector(state =>
    selectProfileRecords(state, 'vaccinations', profileId),
  );
  const renderOption = (
    section: OptionalSection,
    label: string,
    description: string,
  ): ReactElement => (
    <OptionRow
      key={section}
      role="checkbox"
      label={label}
      description={description}
      isChecked={!excludedSections.includes(section)}
      onPress={() => onToggle(section)}
    />
  );
  return (
    <>
      <SectionHeader title={t('daily.summary.contents')} />
      <ListCard>
        <ListRow
          leading={<Icon name="checkmark" size={24} />}
          title={t('daily.summary.essentials')}
          subtitle={t('daily.summary.alwaysIncluded')}
        />
        {vitals.map(({ type, samples }) =>
          renderOption(
            type,
            t(`diary.vitals.types.${type}`),
            t('daily.readingCount', { count: samples.length }),
          ),
        )}
        {vaccinations.length > 0 &&
          renderOption(
            'vaccinations',
            t('diary.vaccinations.title'),
            t('diary.vaccinations.count', { count: vaccinations.length }),
          )}
      </ListCard>
      {!isHistoryReady && <HistoryNotice />}
    </>
  );
}
