const VALUE_FIELDS = [
  'bloodPressure',
  'systolic',
  'diastolic',
  'pulse',
  'weight',
  'glucose',
  'temp',
] as const;

export type ValueField = (typeof VALUE_FIELDS)[number];
export type ColumnField = ValueField | 'date' | 'time' | 'timeZone' | 'unit';

export interface Column {
  index: number;
  header: string;
  /** Undefined for a column that import ignores. */
  field: ColumnField | undefined;
  /** The unit that the header states, folded; empty if it states none. */
  unit: string;
  /** True if the header ends in UTC. */
  isUtc: boolean;
}

// Whole names are matched, so that "Fat mass (kg)" and "Goal weight" are not weights.
const FIELD_PATTERNS: [ColumnField, RegExp][] = [
  ['date', /^(date|datum|day|tag)(time|uhrzeit|zeit)?$|^(zeitstempel|zeitpunkt)$/],
  ['date', /^(unix|epoch)?timestamp(unix|epoch)?(ms|s|millis|milliseconds|seconds)?$/],
  ['date', /^(takenat|measuredat|measuredon|gemessenam)$/],
  ['time', /^(time|uhrzeit|zeit|timeofday)$/],
  ['timeZone', /^(timezone|zeitzone|utcoffset)$/],
  ['unit', /^(units?|einheit)$/],
  ['systolic', /^(bp|rr|(blood)?pressure|blutdruck)?(sys|syst|systol\w*|sbp|oberer)$/],
  ['systolic', /^(sys|systol\w*?|oberer)(bp|(blood)?pressure|blutdruck|druck)$/],
  ['diastolic', /^(bp|rr|(blood)?pressure|blutdruck)?(dia|diast|diastol\w*|dbp|unterer)$/],
  ['diastolic', /^(dia|diastol\w*?|unterer)(bp|(blood)?pressure|blutdruck|druck)$/],
  ['bloodPressure', /^(bp|rr|bloodpressure|blutdruck|sysdia)$/],
  ['pulse', /^(resting|ruhe)?(pul|pulse?(rate|frequenz)?|heartrate|herzfrequenz|hr|hf)$/],
  ['weight', /^(body|k(o|oe)?rper)?(weight|gewicht)$|^bodymass$/],
  ['glucose', /^(historic|scan|strip|sensor|blood|blut)?glu[ck]ose(verlauf|scan)?$/],
  ['glucose', /^(bloodsugar|blutzucker|zucker|bz|bg)$/],
  ['temp', /^(body|k(o|oe)?rper)?temp(eratur|erature)?$|^fieber$/],
];

const UNIT_FIELDS = new Map<string, ValueField>([
  ['mmhg', 'bloodPressure'],
  ['bpm', 'pulse'],
  ['kg', 'weight'],
  ['lb', 'weight'],
  ['lbs', 'weight'],
  ['mgdl', 'glucose'],
  ['mmoll', 'glucose'],
  ['c', 'temp'],
  ['f', 'temp'],
]);

const BRACKETED_TEXT = /[([](.*?)[)\]]/;
const TRAILING_UNIT = /(?:^|[\s_])(mmhg|bpm|kg|lbs?|mg[/_]?dl|mmol[/_]?l|[^\w\s]?[cf])$/;
const FILLER_WORDS =
  /\b(of|der|and|und|in|average|level|local|start|device|unix|epoch|ms|utc)\b|measurement|reading|value|messung|wert|\bmess|\bger(a|ae)?te/g;

/** Lowercases `text` and removes diacritics. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\ufffd]/g, '')
    .toLowerCase();
}

/** `mmol/L` and `mmol/l` give `mmoll`; `°C` gives `c`. */
export function foldUnit(text: string): string {
  return foldText(text).replace(/[^a-z%]/g, '');
}

export function isKnownUnit(text: string): boolean {
  return UNIT_FIELDS.has(foldUnit(text));
}

export function isValueColumn(column: Column): boolean {
  return VALUE_FIELDS.some(field => field === column.field);
}

function findField(name: string): ColumnField | undefined {
  const words = name.replace(/[^a-z\d]+/g, ' ');
  const spellings = [words, words.replace(FILLER_WORDS, '')].map(text => text.replace(/ /g, ''));
  return FIELD_PATTERNS.find(([, pattern]) => spellings.some(text => pattern.test(text)))?.[0];
}

export function recognizeColumn(header: string, index: number): Column {
  const label = foldText(header.replace(/([a-z]{3})([A-Z])/g, '$1 $2'));
  const unitMatch = BRACKETED_TEXT.exec(label) ?? TRAILING_UNIT.exec(label);
  const name = (unitMatch ? label.replace(unitMatch[0], '') : label).trim();
  const unit = foldUnit(unitMatch?.[1] ?? '');
  // Some devices head a column with its unit alone. A single letter is too vague for that.
  const isUnitOnly = name === '' && label.length > 1;
  // The brackets of "Blood pressure (systolic)" belong to the name.
  const field = isUnitOnly ? UNIT_FIELDS.get(unit) : (findField(label) ?? findField(name));
  const isUtc = /(^|[^a-z])utc[)\]]?$/.test(label);
  return { index, header, field, unit, isUtc };
}

/** Returns the columns that `cells` name, or null if they name no date column. */
export function recognizeHeader(cells: string[]): Column[] | null {
  const columns = cells.map(recognizeColumn);
  return columns.some(({ field }) => field === 'date' || field === 'time') ? columns : null;
}
