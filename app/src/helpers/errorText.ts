import { i18n } from '../locales';
import { isApiError } from '../services/api/ApiError';

/** What to tell the user about a failed request, in their language. */
export function errorText(error: unknown): string {
  if (!isApiError(error)) return i18n.t('errors.codes.internal');
  const wait = error.problem?.retryAfter;
  if (!wait) return i18n.t(`errors.codes.${error.code}`);
  const minutes = Math.ceil(wait / 60);
  return minutes < 60
    ? i18n.t('errors.waitMinutes', { count: minutes })
    : i18n.t('errors.waitHours', { count: Math.ceil(minutes / 60) });
}
