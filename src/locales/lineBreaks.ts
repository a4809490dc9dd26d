const SOFT_HYPHEN = '\u00ad';
const NO_BREAK_SPACE = '\u00a0';

/** The linking s, and the parts that are common in the names of practices and their services. */
const COMPOUND_BOUNDARIES = [
  /(ungs|heits|keits|schafts|tions|pflicht|kranken|vorsorge|selbsthilfe)(?=[a-zäöüß]{5})/gi,
  /([a-zäöüß]{4})(?=praxis|zentrum|medizin|therapie|chirurgie|heilkunde|behandlung|sprechstunde)/g,
];
const ADDRESS = /@|:\/\//;
const UNITS = '[µmk]?g|ml|I[EU]|[kM]B|km|mmHg|mmol|°C|[Mm]in';
const SHORT_MONTHS = 'Jan|Feb|Mar|März|Apr|Ma[iy]|Juni?|Juli?|Aug|Sept?|O[ck]t|Nov|De[cz]';
const SPACE_AFTER_NUMBER = new RegExp(
  `(\\d(?= \\d)|\\d\\.?(?= (?:${UNITS}|${SHORT_MONTHS})\\b)) `,
  'g',
);

function hyphenateWord(word: string): string {
  return COMPOUND_BOUNDARIES.reduce(
    (result, boundary) => result.replace(boundary, `$1${SOFT_HYPHEN}`),
    word,
  );
}

/** Adds soft hyphens to German compounds, because iOS does not hyphenate. For display only. */
export function hyphenateCompounds(text: string): string {
  return text.replace(/\S+/g, word => (ADDRESS.test(word) ? word : hyphenateWord(word)));
}

/** Keeps "0221 123456", "100 µg" and "14. Jan." on one line. For display only. */
export function keepNumbersWhole(text: string): string {
  return text.replace(SPACE_AFTER_NUMBER, `$1${NO_BREAK_SPACE}`);
}
