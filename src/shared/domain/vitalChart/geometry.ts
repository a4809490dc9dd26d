import { addDays, countDaysBetween, type CalendarDate, type DateRange } from '../calendarDate';
import type { VitalUnit } from '../diary/vitalReading';
import { getPeriodBounds, type Sample } from './samples';
import { summarizeSeries, summarizeValues } from './statistics';

export interface Point {
  x: number;
  y: number;
}

export interface SeriesGeometry {
  /** An SVG path through the readings, or through each bucket's average when downsampled. */
  linePath: string;
  /** When downsampled, a closed SVG path around each bucket's lowest and highest value. */
  rangePath: string | null;
  /** One point per reading; empty if they would overlap. */
  markers: Point[];
}

/** The origin is the plot's top left corner. Labels and marker radii lie outside the plot. */
export interface ChartGeometry {
  series: SeriesGeometry[];
  /** Lowest first. */
  valueTicks: { value: number; y: number }[];
  getX(timeMs: number): number;
  getY(value: number): number;
}

interface ChartInput {
  /** At least one, all inside `period`, oldest first. */
  samples: readonly Sample[];
  period: DateRange;
  unit: VitalUnit;
  width: number;
  height: number;
}

type Scales = Pick<ChartGeometry, 'getX' | 'getY'>;

const MAX_TICK_INTERVAL_COUNT = 5;
const MAX_EXACT_SAMPLE_COUNT = 150;
const BUCKET_WIDTH = 4;
const MIN_MARKER_SPACING = 12;
/** A touch selects mainly by time. Its height decides between readings that lie close together. */
const VERTICAL_DISTANCE_WEIGHT = 0.15;

/** The smallest step of the value axis, so that an ordinary fluctuation does not fill the chart. */
const MIN_TICK_STEPS: Record<VitalUnit, number> = {
  mmHg: 10,
  bpm: 5,
  kg: 0.5,
  'mg/dL': 20,
  'mmol/L': 1,
  '°C': 0.5,
};
const TICK_STEPS = [0.5, 1, 2, 5, 10, 20, 25, 50, 100];
const MAX_TICK_STEP = 200;

function listTickValues(lowest: number, highest: number, unit: VitalUnit): number[] {
  const countIntervals = (step: number): number =>
    Math.ceil(highest / step) - Math.floor(lowest / step);
  const step =
    TICK_STEPS.find(
      candidate =>
        candidate >= MIN_TICK_STEPS[unit] && countIntervals(candidate) <= MAX_TICK_INTERVAL_COUNT,
    ) ?? MAX_TICK_STEP;
  const paddingCount = countIntervals(step) < 2 ? 1 : 0;
  const firstIndex = Math.floor(lowest / step) - paddingCount;
  const length = countIntervals(step) + 2 * paddingCount + 1;
  return Array.from({ length }, (_, index) => (firstIndex + index) * step);
}

function createPath(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

export function needsDownsampling(samples: readonly Sample[]): boolean {
  return samples.length > MAX_EXACT_SAMPLE_COUNT;
}

function createExactSeries(points: Point[], width: number): SeriesGeometry {
  const hasMarkers = points.length <= width / MIN_MARKER_SPACING;
  return { linePath: createPath(points), rangePath: null, markers: hasMarkers ? points : [] };
}

function createDownsampledSeries(points: Point[]): SeriesGeometry {
  const buckets = new Map<number, Point[]>();
  for (const point of points) {
    const index = Math.floor(point.x / BUCKET_WIDTH);
    const bucket = buckets.get(index) ?? [];
    bucket.push(point);
    buckets.set(index, bucket);
  }
  const columns = [...buckets.values()].map(bucket => ({
    x: summarizeValues(bucket.map(point => point.x)).average,
    ...summarizeValues(bucket.map(point => point.y)),
  }));
  const topEdge = columns.map(({ x, lowest }) => ({ x, y: lowest }));
  const bottomEdge = columns.map(({ x, highest }) => ({ x, y: highest })).reverse();
  return {
    linePath: createPath(columns.map(({ x, average }) => ({ x, y: average }))),
    rangePath: `${createPath([...topEdge, ...bottomEdge])}Z`,
    markers: [],
  };
}

/** Returns one point per series. */
export function getSamplePoints({ timeMs, values }: Sample, { getX, getY }: Scales): Point[] {
  return values.map(value => ({ x: getX(timeMs), y: getY(value) }));
}

export function findNearestSample(
  samples: readonly Sample[],
  scales: Scales,
  touch: Point,
): Sample | undefined {
  let nearest: Sample | undefined;
  let nearestDistance = Infinity;
  for (const sample of samples) {
    for (const { x, y } of getSamplePoints(sample, scales)) {
      const distance = Math.abs(x - touch.x) + VERTICAL_DISTANCE_WEIGHT * Math.abs(y - touch.y);
      if (distance < nearestDistance) {
        nearest = sample;
        nearestDistance = distance;
      }
    }
  }
  return nearest;
}

export function createChartGeometry(input: ChartInput): ChartGeometry {
  const { samples, period, unit, width, height } = input;
  const summaries = summarizeSeries(samples);
  const tickValues = listTickValues(
    Math.min(...summaries.map(summary => summary.lowest)),
    Math.max(...summaries.map(summary => summary.highest)),
    unit,
  );
  const axis = summarizeValues(tickValues);
  const { startMs, endMs } = getPeriodBounds(period);
  const scales: Scales = {
    getX: timeMs => ((timeMs - startMs) / (endMs - startMs)) * width,
    getY: value => ((axis.highest - value) / (axis.highest - axis.lowest)) * height,
  };
  const samplePoints = samples.map(sample => getSamplePoints(sample, scales));
  const isDense = needsDownsampling(samples);
  return {
    ...scales,
    valueTicks: tickValues.map(value => ({ value, y: scales.getY(value) })),
    series: summaries.map((_summary, seriesIndex) => {
      const points = samplePoints.flatMap(pointsOfSample => pointsOfSample[seriesIndex] ?? []);
      return isDense ? createDownsampledSeries(points) : createExactSeries(points, width);
    }),
  };
}

/** Returns the dates at the left end, the centre and the right end of the time axis. */
export function listAxisDates({ from, to }: DateRange): CalendarDate[] {
  return [from, addDays(from, Math.round(countDaysBetween(from, to) / 2)), to];
}
