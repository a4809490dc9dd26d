import type { core } from 'zod';
import type { ValidationMessage } from '../shared/domain/validationMessage';
import { i18n } from './i18n';

const FORMAT_MESSAGE_KEYS: Record<string, ValidationMessage['messageKey']> = {
  email: 'common.validation.email',
  date: 'common.validation.date',
};

function getValidationMessage(issue: core.$ZodRawIssue): ValidationMessage {
  switch (issue.code) {
    case 'custom':
      return (
        (issue.params as ValidationMessage | undefined) ?? {
          messageKey: 'common.validation.invalid',
        }
      );
    case 'too_small':
      return issue.origin === 'number'
        ? { messageKey: 'common.validation.tooSmall', values: { minimum: Number(issue.minimum) } }
        : { messageKey: 'common.validation.required' };
    case 'too_big':
      return {
        messageKey:
          issue.origin === 'string' ? 'common.validation.tooLong' : 'common.validation.tooBig',
        values: { maximum: Number(issue.maximum) },
      };
    case 'invalid_format':
      if (issue.input === '') {
        return { messageKey: 'common.validation.required' };
      }
      return { messageKey: FORMAT_MESSAGE_KEYS[issue.format] ?? 'common.validation.invalid' };
    default:
      return {
        messageKey:
          issue.input == null ? 'common.validation.required' : 'common.validation.invalid',
      };
  }
}

/** A zod error map. */
export function translateIssue(issue: core.$ZodRawIssue): string {
  const { messageKey, values } = getValidationMessage(issue);
  return i18n.t(messageKey, { ...values, defaultValue: messageKey });
}
