/** HTML that is safe to insert as it is. */
export interface Markup {
  source: string;
}

export type Content = Markup | string | number | false | null | Content[];

function escapeText(text: string): string {
  return text
    .replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`)
    .replace(/\r\n?|\n/g, '<br>');
}

function renderContent(content: Content): string {
  if (content === false || content === null) {
    return '';
  }
  if (Array.isArray(content)) {
    return content.map(renderContent).join('');
  }
  return typeof content === 'object' ? content.source : escapeText(String(content));
}

/** A template tag that escapes every value that is not itself `Markup`. */
export function html(strings: TemplateStringsArray, ...values: Content[]): Markup {
  const parts = strings.map((text, index) => text + renderContent(values[index] ?? null));
  return { source: parts.join('') };
}
