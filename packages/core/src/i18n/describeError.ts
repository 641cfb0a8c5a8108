import { t } from 'i18next';
import { ActionError } from '../errors';

/** The message for `error` in the front end's current language. */
export function describeError(error: unknown): string {
  const { code, values } = error instanceof ActionError ? error : new ActionError('internal');
  return t(`errors.${code}`, values);
}
