import type { TFunction } from 'i18next';
import { truncateText } from '../truncateText';
import type { ValidationMessage } from '../validationMessage';

export type RejectionReason =
  | 'malformedQuotes'
  | 'otherDelimiter'
  | 'extraCells'
  | 'missingDate'
  | 'invalidDate'
  | 'futureDate'
  | 'invalidNumber'
  | 'unknownUnit'
  | 'ambiguousUnit'
  | 'incompleteBloodPressure'
  | 'outOfRange';

export interface Rejection {
  reason: RejectionReason;
  /** The offending text as the file has it. */
  value: string;
  /** The rule that an `outOfRange` value breaks. */
  rule?: ValidationMessage;
}

export interface RejectedRow extends Rejection {
  line: number;
}

const MAX_VALUE_LENGTH = 40;

export function isRejection(result: object): result is Rejection {
  return 'reason' in result;
}

export function describeRejection({ reason, value, rule }: Rejection, t: TFunction): string {
  const cause = t(`daily.import.rejections.${reason}`, {
    value: truncateText(value, MAX_VALUE_LENGTH),
  });
  return rule ? `${cause} ${t(rule.messageKey, rule.values)}` : cause;
}
