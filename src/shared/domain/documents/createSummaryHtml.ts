import { describeSchedule } from '../../../locales/describeSchedule';
import { joinDetails } from '../../../locales/joinDetails';
import { lightTheme } from '../../../styles/themes';
import type { DateRange } from '../calendarDate';
import { compareText } from '../compareText';
import { isMedicationCurrent, type Medication } from '../diary/medication';
import type { EmergencyContact, Profile } from '../diary/profile';
import type { TreatmentNote } from '../diary/treatmentNote';
import type { Vaccination } from '../diary/vaccination';
import { listPendingVaccinations } from '../diary/vaccinationStatus';
import {
  createPageFooterStyles,
  describeBirthDate,
  renderPage,
  renderRecordedText,
  type DocumentContext,
} from './documentPage';
import { html, type Content, type Markup } from './html';
import { CHART_STYLES, renderVitalChart, type VitalSeries } from './vitalChartMarkup';

/** The `providerName` of each record is the provider's current name. */
export interface SummaryData {
  profile: Profile;
  period: DateRange;
  contacts: readonly EmergencyContact[];
  medications: readonly Medication[];
  vaccinations: readonly Vaccination[];
  vitals: readonly VitalSeries[];
  notes: readonly TreatmentNote[];
}

const { colors, tints } = lightTheme;

const MAX_COLUMN_LENGTH = 180;

const STYLES = `
  header { display: flex; justify-content: space-between; align-items: flex-end;
    padding-bottom: 7pt; border-bottom: 2pt solid ${colors.primary}; }
  header > p { flex: none; margin-left: 16pt; text-align: right; }
  header > div { min-width: 0; }
  h1 { font-size: 20pt; }
  h2 { margin: 12pt 0 2pt; font-size: 11.5pt; color: ${colors.primary}; }
  .facts { display: flex; margin: 8pt -3pt 0; }
  .fact { flex: 1; min-width: 0; margin: 0 3pt; padding: 6pt 8pt; border-radius: 5pt;
    background: ${tints.neutral}; }
  .stacked { display: block; }
  .stacked .fact { margin-bottom: 4pt; }
  .fact h3, th { font-size: 8pt; color: ${colors.textMuted}; }
  .allergies { background: ${tints.danger}; font-weight: bold; }
  .allergies, .allergies h3 { color: ${colors.danger}; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  tr, article { page-break-inside: avoid; }
  th, td { padding: 2.5pt 8pt 2.5pt 0; text-align: left; vertical-align: top;
    border-bottom: 0.5pt solid ${colors.divider}; }
  article { margin-top: 4pt; }
  ${CHART_STYLES}
`;

function renderTable(columns: [header: string, widthPercent: number][], rows: Content[][]): Markup {
  return html`<table>
    <thead>
      <tr>
        ${columns.map(([header, width]) => html`<th width="${width}%">${header}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        cells =>
          html`<tr>
            ${cells.map(cell => html`<td>${cell}</td>`)}
          </tr>`,
      )}
    </tbody>
  </table>`;
}

function renderHeader({ profile, period }: SummaryData, context: DocumentContext): Markup {
  const { t, formatter } = context;
  const bloodType = `${t('diary.profile.bloodType')}: ${profile.bloodType ?? t('diary.notRecorded')}`;
  return html`<header>
    <div>
      <h1>${profile.name || t('daily.document.unnamed')}</h1>
      <p>${joinDetails(describeBirthDate(profile, context), bloodType)}</p>
    </div>
    <p>
      <b>${t('daily.document.summary')}</b><br />
      <span class="muted"
        >${formatter.formatDate(period.from)} – ${formatter.formatDate(period.to)}</span
      >
    </p>
  </header>`;
}

function renderFacts({ profile, contacts }: SummaryData, context: DocumentContext): Markup {
  const { t } = context;
  const contactLines = contacts.map(
    ({ name, relation, phone }) => `${joinDetails(name, relation)}\n${phone}`,
  );
  const renderFact = (title: string, text: string, className = ''): Markup =>
    html`<div class="fact ${className}">
      <h3>${title}</h3>
      <p>${renderRecordedText(text, context)}</p>
    </div>`;
  const isLong = Math.max(profile.allergies.length, profile.conditions.length) > MAX_COLUMN_LENGTH;
  return html`<div class="facts ${isLong && 'stacked'}">
    ${renderFact(t('diary.profile.allergies'), profile.allergies, profile.allergies && 'allergies')}
    ${renderFact(t('diary.profile.conditions'), profile.conditions)}
    ${renderFact(t('diary.contacts.title'), contactLines.join('\n'))}
  </div>`;
}

function describeMedicationPeriod(medication: Medication, context: DocumentContext): string {
  const { t, formatter } = context;
  const { active, startDate, endDate } = medication;
  const start = formatter.formatDate(startDate, 'numeric');
  const dates = endDate
    ? `${start} – ${formatter.formatDate(endDate, 'numeric')}`
    : t('daily.document.since', { date: start });
  return joinDetails(dates, !active && t('diary.medications.status.paused'));
}

function renderMedicationTable(medications: Medication[], context: DocumentContext): Markup {
  const { t, formatter } = context;
  return renderTable(
    [
      [t('daily.document.medication'), 24],
      [t('daily.document.intake'), 35],
      [t('daily.document.period'), 16],
      [t('diary.medications.prescriber'), 25],
    ],
    medications.map(medication => [
      html`<b>${medication.name} ${medication.dose.replace(' ', '\u00a0')}</b>`,
      describeSchedule(medication, t, formatter),
      describeMedicationPeriod(medication, context),
      medication.providerName,
    ]),
  );
}

function renderMedications({ medications, period }: SummaryData, context: DocumentContext): Markup {
  const { t, today } = context;
  const sorted = [...medications].sort((first, second) => first.name.localeCompare(second.name));
  const current = sorted.filter(medication => isMedicationCurrent(medication, today));
  const others = sorted.filter(
    medication => !current.includes(medication) && (medication.endDate ?? today) >= period.from,
  );
  return html`<h2>${t('daily.document.currentMedications')}</h2>
    ${current.length > 0 ? renderMedicationTable(current, context) : renderRecordedText('', context)}
    ${
      others.length > 0 && [
        html`<h2>${t('daily.document.otherMedications')}</h2>`,
        renderMedicationTable(others, context),
      ]
    }`;
}

function renderVitals({ vitals }: SummaryData, context: DocumentContext): Content {
  const charts = vitals.flatMap(series => renderVitalChart(series, context) ?? []);
  return (
    charts.length > 0 &&
    html`<section>
      <h2>${context.t('diary.vitals.title')}</h2>
      ${charts}
    </section>`
  );
}

function renderVaccinations({ vaccinations }: SummaryData, context: DocumentContext): Content {
  const { t, formatter } = context;
  const dueDates = new Map(
    listPendingVaccinations(vaccinations).map(item => [item.id, item.nextDue]),
  );
  const rows = sortNewestFirst(vaccinations).map(({ id, vaccine, date, batch }) => {
    const nextDue = dueDates.get(id);
    return [
      html`<b>${vaccine}</b>`,
      formatter.formatDate(date, 'numeric'),
      nextDue ? formatter.formatDate(nextDue, 'numeric') : '',
      batch,
    ];
  });
  const table = renderTable(
    [
      [t('diary.vaccinations.vaccine'), 41],
      [t('diary.notes.date'), 18],
      [t('diary.vaccinations.nextDue'), 16],
      [t('diary.vaccinations.batch'), 25],
    ],
    rows,
  );
  return (
    rows.length > 0 &&
    html`<h2>${t('diary.vaccinations.title')}</h2>
      ${table}`
  );
}

function renderNotes({ notes }: SummaryData, { t, formatter }: DocumentContext): Content {
  const articles = sortNewestFirst(notes).map(
    ({ date, providerName, text }) =>
      html`<article>
        <b>${joinDetails(formatter.formatDate(date, 'numeric'), providerName)}</b>
        <p>${text}</p>
      </article>`,
  );
  return (
    notes.length > 0 &&
    html`<h2>${t('diary.notes.title')}</h2>
      ${articles}`
  );
}

function sortNewestFirst<Item extends { date: string }>(records: readonly Item[]): Item[] {
  return [...records].sort((first, second) => compareText(second.date, first.date));
}

export function createSummaryHtml(data: SummaryData, context: DocumentContext): string {
  const body = [
    renderHeader,
    renderFacts,
    renderMedications,
    renderVitals,
    renderVaccinations,
    renderNotes,
  ].map(renderSection => renderSection(data, context));
  const title = context.t('daily.document.summary');
  const styles = STYLES + createPageFooterStyles(data.profile.name);
  return renderPage({ title, fontSizePt: 9.5, styles, body }, context);
}
