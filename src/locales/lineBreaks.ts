const SOFT_HYPHEN = '\u00ad';
const NO_BREAK_SPACE = '\u00a0';
const ZERO_WIDTH_SPACE = '\u200b';

/** The linking s, and the parts that are common in the names of practices and their services. */
const COMPOUND_BOUNDARIES = [
  /(ungs|heits|keits|schafts|tions|pflicht|kranken|vorsorge|selbsthilfe)(?=[a-zäöüß]{5})/gi,
  /([a-zäöüß]{4})(?=praxis|zentrum|medizin|therapie|chirurgie|heilkunde|behandlung|messung|sprechstunde)/g,
];
/** Matches "16 mg/12,5 mg" and two joined words, but not "mg/dL" or "128/82". */
const SEPARATING_SLASH = /([a-z]\/)(?=\d|[a-z]{4})/gi;
const MAIL_OR_WEB_ADDRESS = /@|\.[a-z]{2}/;

const UNITS = '[µmk]?g|ml|I[EU]|[kM]B|km|mmHg|mmol|°C|[Mm]in';
const SHORT_MONTHS = 'Jan|Feb|Mar|März|Apr|Ma[iy]|Juni?|Juli?|Aug|Sept?|O[ck]t|Nov|De[cz]';
const SPACE_BETWEEN_DIGITS = /(\d) (?=\d+(?![\d:]))/g;
const SPACE_BEFORE_UNIT = new RegExp(`(\\d\\.?) (?=(?:${UNITS}|${SHORT_MONTHS})\\b)`, 'g');

function addBreaksToWord(word: string): string {
  // A hyphen would read as a part of an address.
  if (MAIL_OR_WEB_ADDRESS.test(word)) {
    return word.replace('@', `${ZERO_WIDTH_SPACE}@`);
  }
  return COMPOUND_BOUNDARIES.reduce(
    (result, boundary) => result.replace(boundary, `$1${SOFT_HYPHEN}`),
    word.replace(SEPARATING_SLASH, `$1${ZERO_WIDTH_SPACE}`),
  );
}

/** Marks where long words may break, because iOS does not hyphenate. For display only. */
export function addWordBreaks(text: string): string {
  return text.replace(/\S+/g, addBreaksToWord);
}

/** Keeps "0221 123456", "100 µg" and "14. Jan." on one line. For display only. */
export function keepNumbersWhole(text: string): string {
  return text
    .replace(SPACE_BETWEEN_DIGITS, `$1${NO_BREAK_SPACE}`)
    .replace(SPACE_BEFORE_UNIT, `$1${NO_BREAK_SPACE}`);
}
