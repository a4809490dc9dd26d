import { i18n } from '../../locales/i18n';
import { ApiError } from './ApiError';

/** Returns the sentence that tells the user why a server call failed. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return i18n.t('errors.unexpected');
  }
  if (error.kind === 'connection') {
    return i18n.t('common.noConnection');
  }
  const fallback = i18n.t(error.kind === 'rejected' ? 'errors.unexpected' : `errors.${error.kind}`);
  return error.body
    ? i18n.t(`errors.codes.${error.body.code}`, { defaultValue: fallback })
    : fallback;
}
