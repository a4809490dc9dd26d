import { z } from 'zod';
import { createIssueParams } from './validationMessage';

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
// "1.000" is a thousand in German and one in English, so a count has at most two decimals.
const COUNT_PATTERN = /^(\d+([.,]\d{0,2})?|[.,]\d{1,2})$/;

type NumberTextSchema = z.ZodType<number | null, string>;

function createNumberTextSchema(pattern: RegExp): NumberTextSchema {
  return z
    .string()
    .trim()
    .refine(text => text === '' || pattern.test(text), {
      params: createIssueParams('diary.validation.number'),
    })
    .transform(text => (text === '' ? null : Number(text.replace(',', '.'))));
}

/** A typed measurement with a decimal comma or point. Empty text gives null. */
export const decimalTextSchema = createNumberTextSchema(DECIMAL_PATTERN);

/** A typed number of tablets or other units. Empty text gives null. */
export const countTextSchema = createNumberTextSchema(COUNT_PATTERN);
