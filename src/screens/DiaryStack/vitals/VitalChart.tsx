import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { Column } from '../../../components/common/Column';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { useFormatter } from '../../../hooks/useFormatter';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { countDaysBetween, type DateRange } from '../../../shared/domain/calendarDate';
import type { VitalUnit } from '../../../shared/domain/diary/vitalReading';
import {
  createChartGeometry,
  findNearestSample,
  listAxisDates,
  needsDownsampling,
} from '../../../shared/domain/vitalChart/geometry';
import type { Sample } from '../../../shared/domain/vitalChart/samples';
import { ChartPlot } from './ChartPlot';

const PLOT_HEIGHT = 168;
/** Room around the plot for the markers at its edges. */
const PLOT_INSET = 8;
/** Fits a label at 200% text size. */
const TICK_LABEL_HEIGHT = 33;
const MAX_DAY_LABEL_SPAN = 180;

interface VitalChartProps {
  /** At least one, all inside `period`, oldest first. */
  samples: readonly Sample[];
  period: DateRange;
  unit: VitalUnit;
  /** The summary that a screen reader speaks in place of the picture. */
  label: string;
  selectedSample: Sample | undefined;
  onSelect: (sample: Sample | undefined) => void;
}

export function VitalChart({
  samples,
  period,
  unit,
  label,
  selectedSample,
  onSelect,
}: VitalChartProps): ReactElement {
  const { formatDate, formatNumber } = useFormatter();
  const isNarrow = useIsNarrow();
  const [svgWidth, setSvgWidth] = useState(0);
  const width = Math.max(svgWidth - 2 * PLOT_INSET, 1);
  const geometry = useMemo(
    () => createChartGeometry({ samples, period, unit, width, height: PLOT_HEIGHT }),
    [samples, period, unit, width],
  );
  const markedSample = selectedSample ?? (needsDownsampling(samples) ? undefined : samples.at(-1));
  const dateStyle =
    countDaysBetween(period.from, period.to) > MAX_DAY_LABEL_SPAN ? 'shortMonthYear' : 'dayMonth';
  const axisDates = listAxisDates(period).filter((_date, index) => !isNarrow || index !== 1);

  function selectTouchedSample({ nativeEvent }: GestureResponderEvent): void {
    const touch = { x: nativeEvent.locationX - PLOT_INSET, y: nativeEvent.locationY - PLOT_INSET };
    onSelect(findNearestSample(samples, geometry, touch));
  }

  return (
    <Row accessible role="img" aria-label={label} gap="xs" align="flex-start">
      <View style={styles.valueAxis}>
        {geometry.valueTicks.map(({ value }) => (
          <View key={value} style={styles.tickLabel}>
            <Text variant="caption" color="textMuted" align="right" style={styles.tickText}>
              {formatNumber(value)}
            </Text>
          </View>
        ))}
      </View>
      <Column fill gap="xs">
        <View
          testID="chart-plot"
          style={styles.plot}
          onLayout={({ nativeEvent }) => setSvgWidth(nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderGrant={selectTouchedSample}
          onResponderMove={selectTouchedSample}
        >
          {svgWidth > 0 && (
            <Svg width={svgWidth} height={styles.plot.height} style={styles.drawing}>
              <G transform={`translate(${PLOT_INSET} ${PLOT_INSET})`}>
                <ChartPlot
                  geometry={geometry}
                  width={width}
                  height={PLOT_HEIGHT}
                  markedSample={markedSample}
                  hasCursor={selectedSample !== undefined}
                />
              </G>
            </Svg>
          )}
        </View>
        <Row justify="space-between" align="flex-start" style={styles.timeAxis}>
          {axisDates.map((date, index) => (
            <Text
              key={date}
              variant="caption"
              color="textMuted"
              align={index > 0 ? 'right' : undefined}
            >
              {formatDate(date, dateStyle)}
            </Text>
          ))}
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The ticks are evenly spaced, so equal cells put each label's centre on its grid line.
  valueAxis: {
    height: PLOT_HEIGHT + TICK_LABEL_HEIGHT,
    marginTop: PLOT_INSET - TICK_LABEL_HEIGHT / 2,
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
  },
  tickLabel: { height: TICK_LABEL_HEIGHT, justifyContent: 'center' },
  tickText: { flexShrink: 0 },
  plot: { height: PLOT_HEIGHT + 2 * PLOT_INSET, pointerEvents: 'box-only' },
  drawing: { position: 'absolute' },
  timeAxis: { paddingHorizontal: PLOT_INSET },
});
