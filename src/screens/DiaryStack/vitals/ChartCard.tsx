import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/common/Card';
import { Column } from '../../../components/common/Column';
import { Footnote } from '../../../components/common/Footnote';
import { IconCircle } from '../../../components/common/IconCircle';
import { Row } from '../../../components/common/Row';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { Text } from '../../../components/common/Text';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatVitalUnit, formatVitalValues } from '../../../locales/vitalFormatter';
import { getLocalDate } from '../../../shared/domain/calendarDate';
import {
  getVitalUnit,
  type GlucoseUnit,
  type VitalReading,
  type VitalType,
} from '../../../shared/domain/diary/vitalReading';
import { needsDownsampling } from '../../../shared/domain/vitalChart/geometry';
import {
  CHART_RANGES,
  type ChartRange,
  type Sample,
} from '../../../shared/domain/vitalChart/samples';
import type { Statistics } from '../../../shared/domain/vitalChart/statistics';
import { ChartLegend } from './ChartLegend';
import { StatisticsRow } from './StatisticsRow';
import { useChartData } from './useChartData';
import { VitalChart } from './VitalChart';
import { VitalValue } from './VitalValue';

interface ChartCardProps {
  type: VitalType;
  /** Oldest first. */
  readings: readonly VitalReading[];
  glucoseUnit: GlucoseUnit;
  now: Date;
}

export function ChartCard({ type, readings, glucoseUnit, now }: ChartCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [chosenRange, setChosenRange] = useState<ChartRange | null>(null);
  const [touchedSample, setTouchedSample] = useState<Sample>();
  const { range, period, samples, statistics, latestSample } = useChartData(
    readings,
    glucoseUnit,
    chosenRange,
    getLocalDate(now),
  );
  const unit = getVitalUnit(type, glucoseUnit);
  // A changed reading, unit or range drops the selection.
  const selectedSample = samples.find(sample => sample === touchedSample);
  const shownSample = selectedSample ?? latestSample;

  function describeChart({ average, lowest, highest }: Statistics): string {
    return t('diary.vitals.chartSummary', {
      type: t(`diary.vitals.types.${type}`),
      from: formatter.formatDate(period.from),
      to: formatter.formatDate(period.to),
      count: samples.length,
      average: formatVitalValues(average, unit, formatter),
      lowest: formatVitalValues(lowest, unit, formatter),
      highest: formatVitalValues(highest, unit, formatter),
      unit: formatVitalUnit(unit, formatter),
    });
  }

  return (
    <Card>
      <Row wrap justify="space-between" align="flex-start">
        {shownSample && (
          <Column accessible style={styles.headline}>
            <Text variant="caption" color="textMuted">
              {t(selectedSample ? 'diary.vitals.selected' : 'diary.vitals.latest', {
                time: formatter.formatDateTime(new Date(shownSample.timeMs), now),
              })}
            </Text>
            <VitalValue values={shownSample.values} unit={unit} variant="display" />
          </Column>
        )}
        {type === 'bp' && <ChartLegend />}
      </Row>
      {statistics ? (
        <VitalChart
          samples={samples}
          period={period}
          unit={unit}
          label={describeChart(statistics)}
          selectedSample={selectedSample}
          onSelect={setTouchedSample}
        />
      ) : (
        <Column align="center" gap="sm" style={styles.emptyPlot}>
          <IconCircle icon="analytics" tone="neutral" size={48} />
          <Text color="textMuted" align="center">
            {t('diary.vitals.noneInRange')}
          </Text>
        </Column>
      )}
      <SegmentedControl
        label={t('diary.vitals.range')}
        options={CHART_RANGES.map(value => ({ value, label: t(`diary.vitals.ranges.${value}`) }))}
        value={range}
        onChange={setChosenRange}
      />
      {statistics && <StatisticsRow statistics={statistics} unit={unit} />}
      {needsDownsampling(samples) && <Footnote text={t('diary.vitals.bandHint')} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: { maxWidth: '100%' },
  // As tall as the chart, so that the range control stays under the finger.
  emptyPlot: { minHeight: 206, justifyContent: 'center' },
});
