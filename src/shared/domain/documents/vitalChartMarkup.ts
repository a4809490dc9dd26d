import { formatVitalUnit, formatVitalValues } from '../../../locales/vitalFormatter';
import { lightTheme } from '../../../styles/themes';
import { getLocalDate } from '../calendarDate';
import type { VitalType, VitalUnit } from '../diary/vitalReading';
import { createChartGeometry, listAxisDates, type SeriesGeometry } from '../vitalChart/geometry';
import { getRangePeriod, type Sample } from '../vitalChart/samples';
import { calculateStatistics } from '../vitalChart/statistics';
import type { DocumentContext } from './documentPage';
import { html, type Markup } from './html';

export interface VitalSeries {
  type: VitalType;
  unit: VitalUnit;
  /** Inside the summary's period, oldest first. */
  samples: readonly Sample[];
}

const { colors } = lightTheme;
const PLOT = { width: 300, height: 84 };
const MARGIN = { left: 28, top: 6, right: 6, bottom: 16 };
const LABEL_ANCHORS = ['start', 'middle', 'end'];

export const CHART_STYLES = `
  .chart { display: inline-block; vertical-align: top; width: 47%; margin: 3pt 0 6pt;
    page-break-inside: avoid; }
  .chart:nth-of-type(odd) { margin-right: 5.5%; }
  .chart h3 { font-size: 1em; }
  .chart svg { display: block; width: 100%; font-size: 9px; fill: ${colors.textMuted}; }
  .statistics { display: flex; justify-content: space-between; margin: 2pt 0; }
  .statistics span { display: block; font-size: 0.8em; }
`;

function renderSeries({ linePath, rangePath, markers }: SeriesGeometry, index: number): Markup {
  const color = index === 0 ? colors.primary : colors.accent;
  return html`<g fill="${color}">
    ${rangePath !== null && html`<path d="${rangePath}" opacity="0.2" />`}
    <path
      d="${linePath}"
      fill="none"
      stroke="${color}"
      stroke-width="1.2"
      stroke-linejoin="round"
    />
    ${markers.map(({ x, y }) => html`<circle cx="${x}" cy="${y}" r="2" />`)}
  </g>`;
}

function renderPlot(series: VitalSeries, { formatter, today }: DocumentContext): Markup {
  // The axis starts at the first reading, so that a short history fills the width.
  const period = getRangePeriod('all', series.samples, today);
  const geometry = createChartGeometry({ ...series, period, ...PLOT });
  const { left, top, right, bottom } = MARGIN;
  const viewBox = [-left, -top, left + PLOT.width + right, top + PLOT.height + bottom].join(' ');
  const gridLines = geometry.valueTicks.map(
    ({ value, y }) =>
      html`<line x2="${PLOT.width}" y1="${y}" y2="${y}" stroke="${colors.divider}" />
        <text x="-5" y="${y + 3}" text-anchor="end">${formatter.formatNumber(value)}</text>`,
  );
  const dateLabels = listAxisDates(period).map((date, index) => {
    const [x, y, anchor] = [(index * PLOT.width) / 2, PLOT.height + 13, LABEL_ANCHORS[index] ?? ''];
    return html`<text x="${x}" y="${y}" text-anchor="${anchor}"
      >${formatter.formatDate(date)}</text
    >`;
  });
  return html`<svg viewBox="${viewBox}" aria-hidden="true">
    ${gridLines}${dateLabels}${geometry.series.map(renderSeries)}
  </svg>`;
}

/** Returns null if `series` has no samples. */
export function renderVitalChart(series: VitalSeries, context: DocumentContext): Markup | null {
  const { t, formatter } = context;
  const { type, unit, samples } = series;
  const statistics = calculateStatistics(samples);
  const latest = samples.at(-1);
  if (statistics === null || latest === undefined) {
    return null;
  }
  const renderFigure = (label: string, values: number[]): Markup =>
    html`<p>
      <span class="muted">${label}</span><b>${formatVitalValues(values, unit, formatter)}</b>
    </p>`;
  const latestDate = formatter.formatDate(getLocalDate(new Date(latest.timeMs)), 'dayMonth');
  const readingCount = t('daily.readingCount', { count: samples.length });
  return html`<div class="chart">
    <h3>
      ${t(`diary.vitals.types.${type}`)}
      <span class="muted">${formatVitalUnit(unit, formatter)} · ${readingCount}</span>
    </h3>
    <div class="statistics">
      ${renderFigure(t('daily.document.latest', { date: latestDate }), latest.values)}
      ${(['average', 'lowest', 'highest'] as const).map(name =>
        renderFigure(t(`diary.vitals.${name}`), statistics[name]),
      )}
    </div>
    ${renderPlot(series, context)}
  </div>`;
}
