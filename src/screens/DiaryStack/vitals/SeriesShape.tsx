import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import type { SeriesGeometry } from '../../../shared/domain/vitalChart/geometry';
import type { ColorName } from '../../../styles/themes';

/** The colour of the first series, and of the diastolic pressure. */
export function getSeriesColor(seriesIndex: number): ColorName {
  return seriesIndex === 0 ? 'primary' : 'accent';
}

interface SeriesShapeProps {
  series: SeriesGeometry;
  color: string;
}

export function SeriesShape({ series, color }: SeriesShapeProps): ReactElement {
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      {series.rangePath !== null && (
        <Path d={series.rangePath} fill={color} stroke={color} strokeWidth={2} opacity={0.22} />
      )}
      <Path d={series.linePath} fill="none" stroke={color} strokeWidth={2.5} />
      {series.markers.map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={2.75} fill={color} />
      ))}
    </G>
  );
}
