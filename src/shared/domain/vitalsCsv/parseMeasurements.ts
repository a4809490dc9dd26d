import {
  VITAL_RANGES,
  type VitalReading,
  type VitalType,
  type VitalUnit,
} from '../diary/vitalReading';
import { foldUnit, type ColumnField } from './columns';
import { isAbsent, type TableRow } from './readTables';
import { isRejection, type Rejection } from './rejection';

export interface Measurement extends Pick<VitalReading, 'type' | 'value1' | 'value2' | 'unit'> {
  /** The value as the file has it. */
  text: string;
}

interface Cell {
  text: string;
  /** The folded unit that the header or the row's unit column states. */
  unit: string;
}

interface UnitRule {
  type: VitalType;
  /** Matches a folded unit; the empty one selects the type's default. */
  pattern: RegExp;
  unit: VitalUnit;
  convert?: (value: number) => number;
}

const KG_PER_POUND = 0.45359237;
const UNIT_RULES: UnitRule[] = [
  { type: 'bp', pattern: /^(mmhg)?$/, unit: 'mmHg' },
  { type: 'pulse', pattern: /^(bpm|(s|schlage|beats)?(pro|per)?min(ute)?)?$/, unit: 'bpm' },
  { type: 'weight', pattern: /^(kgs?|kilo(gramm?s?)?)?$/, unit: 'kg' },
  { type: 'weight', pattern: /^(lbs?|pounds?)$/, unit: 'kg', convert: lb => lb * KG_PER_POUND },
  { type: 'glucose', pattern: /^mg(dl|%)$/, unit: 'mg/dL' },
  { type: 'glucose', pattern: /^mmoll?$/, unit: 'mmol/L' },
  { type: 'temp', pattern: /^(c|celsius|grad)?$/, unit: '°C' },
  { type: 'temp', pattern: /^(f|fahrenheit)$/, unit: '°C', convert: f => (f - 32) / 1.8 },
];
const QUANTITY = /^([+-]?\d+(?:[.,]\d+)?(?:e[+-]?\d+)?) ?(\D*)$/i;
const SINGLE_VALUE_TYPES = ['pulse', 'weight', 'glucose', 'temp'] as const;

/** Returns the first cell of `field` that has a value. */
export function findCell({ cells, columns }: TableRow, field: ColumnField): Cell | undefined {
  const column = columns.find(
    candidate => candidate.field === field && !isAbsent(cells[candidate.index] ?? ''),
  );
  return column && { text: cells[column.index] ?? '', unit: column.unit };
}

/** Empty where the ranges of both glucose units hold `value`. */
function inferGlucoseUnit(value: number): string {
  if (value < VITAL_RANGES['mg/dL'].min) {
    return 'mmoll';
  }
  return value > VITAL_RANGES['mmol/L'].max ? 'mgdl' : '';
}

function parseQuantity(type: VitalType, { text, unit }: Cell): Measurement | Rejection {
  const [, numberText, cellUnit = ''] = QUANTITY.exec(text) ?? [];
  if (numberText === undefined) {
    return { reason: 'invalidNumber', value: text };
  }
  const value = Number(numberText.replace(',', '.'));
  const statedUnit = (cellUnit && foldUnit(cellUnit)) || unit;
  const unitText = statedUnit || (type === 'glucose' ? inferGlucoseUnit(value) : '');
  const rule = UNIT_RULES.find(item => item.type === type && item.pattern.test(unitText));
  if (!rule) {
    const reason = statedUnit ? 'unknownUnit' : 'ambiguousUnit';
    return { reason, value: cellUnit ? text : `${text} ${unit}`.trim() };
  }
  const value1 = rule.convert ? Number(rule.convert(value).toFixed(2)) : value;
  return { type, value1, value2: null, unit: rule.unit, text };
}

function parseBloodPressure(row: TableRow): Measurement | Rejection | undefined {
  const combinedTexts = findCell(row, 'bloodPressure')?.text.split(/ ?\/ ?/) ?? [];
  const systolicText = findCell(row, 'systolic')?.text ?? combinedTexts[0];
  const diastolicText = findCell(row, 'diastolic')?.text ?? combinedTexts[1];
  if (systolicText === undefined || diastolicText === undefined) {
    const value = systolicText ?? diastolicText;
    return value === undefined ? undefined : { reason: 'incompleteBloodPressure', value };
  }
  const systolic = parseQuantity('bp', { text: systolicText, unit: '' });
  const diastolic = parseQuantity('bp', { text: diastolicText, unit: '' });
  if (isRejection(systolic)) {
    return systolic;
  }
  if (isRejection(diastolic)) {
    return diastolic;
  }
  return { ...systolic, value2: diastolic.value1, text: `${systolicText}/${diastolicText}` };
}

/** Returns one result for each vital type that has a value in `row`. Ranges are not checked. */
export function parseMeasurements(row: TableRow): (Measurement | Rejection)[] {
  const rowUnit = findCell(row, 'unit')?.text;
  const singleValues = SINGLE_VALUE_TYPES.map(type => {
    const cell = findCell(row, type);
    if (cell === undefined) {
      return undefined;
    }
    // Pulse has one unit, so brackets in its header and a unit column describe something else.
    const unit = type === 'pulse' ? '' : cell.unit || (rowUnit ? foldUnit(rowUnit) : '');
    return parseQuantity(type, { text: cell.text, unit });
  });
  return [parseBloodPressure(row), ...singleValues].filter(result => result !== undefined);
}
