const COMBINING_MARKS_PATTERN = /[\u0300-\u036f]/g;

function foldText(text: string): string {
  return text.toLowerCase().replaceAll('ß', 'ss').normalize('NFD');
}

/** An umlaut can be typed as its vowel or with an "e", so both spellings are searchable. */
export function createSearchText(text: string): string {
  const folded = foldText(text);
  return `${folded}\n${folded.replaceAll('\u0308', 'e')}`.replace(COMBINING_MARKS_PATTERN, '');
}

/** True if `searchText`, from `createSearchText`, contains every word of `query` in any order. */
export function matchesQuery(searchText: string, query: string): boolean {
  const words = foldText(query).replace(COMBINING_MARKS_PATTERN, '').split(/\s+/);
  return words.every(word => searchText.includes(word));
}
