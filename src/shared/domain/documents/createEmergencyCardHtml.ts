import { describeSchedule } from '../../../locales/describeSchedule';
import { joinDetails } from '../../../locales/joinDetails';
import { lightTheme } from '../../../styles/themes';
import { getMedicationLabel, isMedicationCurrent, type Medication } from '../diary/medication';
import type { EmergencyContact, Profile } from '../diary/profile';
import {
  describeBirthDate,
  renderPage,
  renderRecordedText,
  type DocumentContext,
} from './documentPage';
import { html, type Markup } from './html';

export interface EmergencyCardData {
  profile: Profile;
  contacts: readonly EmergencyContact[];
  medications: readonly Medication[];
}

interface ListItem {
  title: string;
  detail: string;
}

const { colors, tints } = lightTheme;
const FONT_SIZES_PT = [20, 18, 16, 14, 13, 12, 11, 10, 9, 8];
const MIN_FONT_SIZE_PT = 7;
/** A4 without its margins, the footer and a reserve for wider system fonts. */
const CONTENT_SIZE_PT = { width: 490, height: 700 };
const CHARACTER_WIDTH_EM = 0.56;
const LINE_HEIGHT_EM = 1.3;
/** The banner, the four headings and the space between the sections. */
const FIXED_HEIGHT_EM = 16;

const STYLES = `
  header { display: flex; justify-content: space-between; align-items: center; padding: 0.8em 1em;
    border-radius: 10pt; background: ${colors.emergency}; color: ${colors.onEmergency}; }
  header > div { min-width: 0; }
  h1 { font-size: 1.6em; line-height: 1.2; }
  h2, .label { font-size: 0.8em; font-weight: bold; }
  h2 { color: ${colors.textMuted}; }
  .blood-type { flex: none; margin-left: 1em; padding: 0.4em 0.8em; border-radius: 7pt;
    text-align: center; background: ${colors.surface}; color: ${colors.emergency}; }
  .blood-type b { font-size: 1.8em; line-height: 1.1; }
  section { margin-top: 0.8em; padding: 0 14pt; }
  .allergies { padding: 0.6em 14pt; border-radius: 10pt; background: ${tints.danger}; font-weight: bold; }
  .allergies, .allergies h2 { color: ${colors.danger}; }
`;

/** The renderer cannot measure text, so the size that fits one page is estimated. */
function selectFontSize(paragraphs: string[]): number {
  const lines = paragraphs.flatMap(paragraph => paragraph.split('\n'));
  const fitsPage = (sizePt: number): boolean => {
    const lineLength = CONTENT_SIZE_PT.width / (sizePt * CHARACTER_WIDTH_EM);
    const lineCount = lines.reduce(
      (sum, line) => sum + Math.ceil(line.length / lineLength || 1),
      0,
    );
    return (FIXED_HEIGHT_EM + lineCount * LINE_HEIGHT_EM) * sizePt <= CONTENT_SIZE_PT.height;
  };
  return FONT_SIZES_PT.find(fitsPage) ?? MIN_FONT_SIZE_PT;
}

function renderBanner(profile: Profile, context: DocumentContext): Markup {
  const { t } = context;
  return html`<header>
    <div>
      <p class="label">${t('daily.document.emergencyCard')}</p>
      <h1>${profile.name || t('daily.document.unnamed')}</h1>
      <p>${describeBirthDate(profile, context)}</p>
    </div>
    <div class="blood-type">
      <p class="label">${t('diary.profile.bloodType')}</p>
      ${profile.bloodType ? html`<b>${profile.bloodType}</b>` : renderRecordedText('', context)}
    </div>
  </header>`;
}

function renderList(title: string, items: ListItem[], context: DocumentContext): Markup {
  const rows = items.map(item => html`<p><b>${item.title}</b>&ensp;${item.detail}</p>`);
  return html`<section>
    <h2>${title}</h2>
    ${rows.length > 0 ? rows : renderRecordedText('', context)}
  </section>`;
}

export function createEmergencyCardHtml(data: EmergencyCardData, context: DocumentContext): string {
  const { t, formatter, today } = context;
  const { name, allergies, conditions } = data.profile;
  const medications = data.medications
    .filter(medication => isMedicationCurrent(medication, today))
    .map(medication => ({
      title: getMedicationLabel(medication),
      detail: describeSchedule(medication, t, formatter),
    }))
    .sort((first, second) => first.title.localeCompare(second.title));
  const contacts = data.contacts.map(contact => ({
    title: contact.name,
    detail: joinDetails(contact.relation, contact.phone),
  }));
  const listLines = [...medications, ...contacts].map(({ title, detail }) => `${title}  ${detail}`);

  const body = html`${renderBanner(data.profile, context)}
    <section class="${allergies && 'allergies'}">
      <h2>${t('diary.profile.allergies')}</h2>
      ${renderRecordedText(allergies, context)}
    </section>
    <section>
      <h2>${t('diary.profile.conditions')}</h2>
      ${renderRecordedText(conditions, context)}
    </section>
    ${renderList(t('diary.medications.title'), medications, context)}
    ${renderList(t('diary.contacts.title'), contacts, context)}`;
  const fontSizePt = selectFontSize([name, allergies, conditions, ...listLines]);
  const title = t('daily.document.emergencyCard');
  return renderPage({ title, fontSizePt, styles: STYLES, body }, context);
}
