import type { TFunction } from 'i18next';
import type { Formatter } from '../../../locales/formatter';
import { joinDetails } from '../../../locales/joinDetails';
import { lightTheme } from '../../../styles/themes';
import { getAgeInYears, type CalendarDate } from '../calendarDate';
import type { Profile } from '../diary/profile';
import { html, type Content, type Markup } from './html';

/** `t` and `formatter` are fixed to the document's language. */
export interface DocumentContext {
  t: TFunction;
  formatter: Formatter;
  today: CalendarDate;
}

interface PageOptions {
  title: string;
  fontSizePt: number;
  /** Rules that only this document needs. */
  styles: string;
  body: Content;
}

const { colors } = lightTheme;

// The PDF renderer cannot load the app's fonts.
const BASE_STYLES = `
  @page { size: A4; margin: 36pt; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; }
  body { margin: 0; color: ${colors.text}; line-height: 1.3; overflow-wrap: break-word;
    font-family: -apple-system, Roboto, Helvetica, Arial, sans-serif; }
  h1, h2, h3, p { margin: 0; }
  h2 { page-break-after: avoid; }
  .muted { color: ${colors.textMuted}; font-weight: normal; }
  footer { margin-top: 12pt; font-size: 8pt; color: ${colors.textMuted}; page-break-before: avoid; }
`;

/** Puts `name` and the page number on every page, where the renderer supports margin boxes. */
export function createPageFooterStyles(name: string): string {
  const escapedName = [...name].map(character => `\\${character.codePointAt(0)?.toString(16)} `);
  const font = `font: 8pt sans-serif; color: ${colors.textMuted};`;
  return `@page {
    @bottom-left { content: "${escapedName.join('')}"; ${font} }
    @bottom-right { content: counter(page) " / " counter(pages); ${font} }
  }`;
}

export function describeBirthDate({ birthDate }: Profile, context: DocumentContext): string {
  const { t, formatter, today } = context;
  if (birthDate === null) {
    return '';
  }
  return joinDetails(
    t('diary.profile.born', { date: formatter.formatDate(birthDate) }),
    t('daily.document.age', { count: getAgeInYears(birthDate, today) }),
  );
}

/** An empty field must not read as "none". */
export function renderRecordedText(text: string, { t }: DocumentContext): Markup {
  return text ? html`${text}` : html`<span class="muted">${t('diary.notRecorded')}</span>`;
}

export function renderPage(options: PageOptions, context: DocumentContext): string {
  const { t, formatter, today } = context;
  const styles = `${BASE_STYLES} body { font-size: ${options.fontSizePt}pt; } ${options.styles}`;
  const styleElement: Markup = { source: `<style>${styles}</style>` };
  return html`<!doctype html>
    <html lang="${formatter.language}">
      <head>
        <meta charset="utf-8" />
        <title>${options.title}</title>
        ${styleElement}
      </head>
      <body>
        ${options.body}
        <footer>${t('daily.document.source', { date: formatter.formatDate(today) })}</footer>
      </body>
    </html>`.source;
}
