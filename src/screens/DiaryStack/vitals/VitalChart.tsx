import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, G, Line } from 'react-native-svg';
import { Column } from '../../../components/common/Column';
import { Footnote } from '../../../components/common/Footnote';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { useFormatter } from '../../../hooks/useFormatter';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { countDaysBetween } from '../../../shared/domain/calendarDate';
import type { VitalUnit } from '../../../shared/domain/diary/vitalReading';
import {
  createChartGeometry,
  getSamplePoints,
  listAxisDates,
} from '../../../shared/domain/vitalChart/geometry';
import {
  findNearestSample,
  type Period,
  type Sample,
} from '../../../shared/domain/vitalChart/samples';
import { useTheme } from '../../../styles/ThemeContext';
import { getSeriesColor, SeriesShape } from './SeriesShape';

const PLOT_HEIGHT = 168;
/** Room around the plot for the markers at its edges. */
const PLOT_INSET = 8;
/** Fits a label at 200% text size. */
const TICK_LABEL_HEIGHT = 33;
const MAX_DAY_LABEL_SPAN = 180;

interface VitalChartProps {
  /** At least one, all inside `period`, oldest first. */
  samples: readonly Sample[];
  period: Period;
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
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, formatNumber } = useFormatter();
  const isNarrow = useIsNarrow();
  const [svgWidth, setSvgWidth] = useState(0);
  const width = Math.max(svgWidth - 2 * PLOT_INSET, 1);
  const geometry = useMemo(
    () => createChartGeometry({ samples, period, unit, width, height: PLOT_HEIGHT }),
    [samples, period, unit, width],
  );
  const isDownsampled = svgWidth > 0 && geometry.series[0]?.rangePath !== null;
  const markedSample = selectedSample ?? (isDownsampled ? undefined : samples.at(-1));
  const dateStyle =
    countDaysBetween(period.from, period.to) > MAX_DAY_LABEL_SPAN ? 'shortMonthYear' : 'dayMonth';
  const axisDates = listAxisDates(period).filter((_date, index) => !isNarrow || index !== 1);

  function selectTouchedSample({ nativeEvent }: GestureResponderEvent): void {
    onSelect(findNearestSample(samples, geometry.getTimeMs(nativeEvent.locationX - PLOT_INSET)));
  }

  return (
    <>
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
                  {geometry.valueTicks.map(({ value, y }) => (
                    <Line key={value} x1={0} x2={width} y1={y} y2={y} stroke={colors.divider} />
                  ))}
                  {selectedSample && (
                    <Line
                      x1={geometry.getX(selectedSample.timeMs)}
                      x2={geometry.getX(selectedSample.timeMs)}
                      y1={0}
                      y2={PLOT_HEIGHT}
                      stroke={colors.inputBorder}
                      strokeDasharray="3 3"
                    />
                  )}
                  {geometry.series.map((series, index) => (
                    <SeriesShape
                      key={index}
                      series={series}
                      color={colors[getSeriesColor(index)]}
                    />
                  ))}
                  {markedSample &&
                    getSamplePoints(markedSample, geometry).map(({ x, y }, index) => (
                      <Circle
                        key={index}
                        cx={x}
                        cy={y}
                        r={6}
                        fill={colors[getSeriesColor(index)]}
                        stroke={colors.surface}
                        strokeWidth={2}
                      />
                    ))}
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
      {isDownsampled && <Footnote text={t('diary.vitals.bandHint')} />}
    </>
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
