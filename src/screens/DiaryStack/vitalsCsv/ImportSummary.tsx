import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card';
import { Column } from '../../../components/common/Column';
import { Divider } from '../../../components/common/Divider';
import { ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { Text } from '../../../components/common/Text';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatVitalUnit, formatVitalValues } from '../../../locales/vitalFormatter';
import { getLocalDate } from '../../../shared/domain/calendarDate';
import { getProfileName } from '../../../shared/domain/diary/profile';
import {
  summarizeByType,
  type TypeSummary,
} from '../../../shared/domain/vitalsCsv/summarizeByType';
import type { ImportPreview } from '../../../shared/redux/vitals/vitalsCsvThunks';
import { selectRecord } from '../../../shared/redux/diary/selectors';
import { useAppSelector } from '../../../shared/redux/hooks';

interface ImportSummaryProps {
  preview: ImportPreview;
  fileName: string;
  profileId: string;
}

export function ImportSummary({ preview, fileName, profileId }: ImportSummaryProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const profile = useAppSelector(state => selectRecord(state, 'profiles', profileId));
  const { readings, duplicateCount, ignoredHeaders, hasReadingsWithoutTime } = preview;
  const summaries = useMemo(() => summarizeByType(readings), [readings]);
  const profileName = getProfileName(profile ?? { name: '' }, t);

  function describeReadings({ first, latest }: TypeSummary): string {
    const dates = [first, latest].map(({ takenAt }) => formatter.formatDate(getLocalDate(takenAt)));
    const values = latest.value2 === null ? [latest.value1] : [latest.value1, latest.value2];
    const latestText = t('daily.import.latest', {
      value: `${formatVitalValues(values, latest.unit, formatter)} ${formatVitalUnit(latest.unit, formatter)}`,
      time: formatter.formatTime(latest.takenAt),
    });
    return `${[...new Set(dates)].join(' – ')}\n${latestText}`;
  }

  return (
    <Card>
      <Column>
        <Text role="heading" variant="heading">
          {readings.length > 0
            ? t('daily.import.newCount', { count: readings.length })
            : t('daily.import.nothingNew')}
        </Text>
        <Text variant="secondary" color="textMuted">
          {t('daily.import.source', { name: profileName, fileName })}
        </Text>
      </Column>
      {summaries.length > 0 && (
        <Column>
          {summaries.map(summary => (
            <Column key={summary.latest.type}>
              <Divider />
              <ListRow
                title={t(`diary.vitals.types.${summary.latest.type}`)}
                value={t('daily.readingCount', { count: summary.count })}
                subtitle={describeReadings(summary)}
              />
            </Column>
          ))}
        </Column>
      )}
      {duplicateCount > 0 && (
        <Notice tone="info" message={t('daily.import.duplicates', { count: duplicateCount })} />
      )}
      {hasReadingsWithoutTime && readings.length > 0 && (
        <Notice tone="warning" message={t('daily.import.noTime')} />
      )}
      {ignoredHeaders.length > 0 && (
        <Notice
          message={t('daily.import.ignoredColumns', { headers: ignoredHeaders.join(', ') })}
        />
      )}
    </Card>
  );
}
