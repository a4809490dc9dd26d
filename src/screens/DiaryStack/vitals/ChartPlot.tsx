import type { ReactElement } from 'react';
import { Circle, G, Line } from 'react-native-svg';
import { getSamplePoints, type ChartGeometry } from '../../../shared/domain/vitalChart/geometry';
import type { Sample } from '../../../shared/domain/vitalChart/samples';
import { useTheme } from '../../../styles/ThemeContext';
import { getSeriesColor, SeriesShape } from './SeriesShape';

interface ChartPlotProps {
  geometry: ChartGeometry;
  width: number;
  height: number;
  /** Gets a large marker. */
  markedSample: Sample | undefined;
  /** Draws a vertical line through `markedSample`. */
  hasCursor: boolean;
}

export function ChartPlot({
  geometry,
  width,
  height,
  markedSample,
  hasCursor,
}: ChartPlotProps): ReactElement {
  const { colors } = useTheme();
  const markers = markedSample ? getSamplePoints(markedSample, geometry) : [];
  const cursorX = hasCursor ? markers[0]?.x : undefined;
  return (
    <G>
      {geometry.valueTicks.map(({ value, y }) => (
        <Line key={value} x1={0} x2={width} y1={y} y2={y} stroke={colors.divider} />
      ))}
      {cursorX !== undefined && (
        <Line
          x1={cursorX}
          x2={cursorX}
          y1={0}
          y2={height}
          stroke={colors.inputBorder}
          strokeDasharray="3 3"
        />
      )}
      {geometry.series.map((series, index) => (
        <SeriesShape key={index} series={series} color={colors[getSeriesColor(index)]} />
      ))}
      {markers.map(({ x, y }, index) => (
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
  );
}
