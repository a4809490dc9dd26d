import type { ParseKeys } from 'i18next';

export interface ValidationMessage {
  messageKey: ParseKeys;
  values?: Record<string, string | number>;
}

/** Returns the `params` of a custom zod issue, which forms show in the user's language. */
export function createIssueParams(
  messageKey: ParseKeys,
  values?: ValidationMessage['values'],
): ValidationMessage {
  return { messageKey, values };
}
