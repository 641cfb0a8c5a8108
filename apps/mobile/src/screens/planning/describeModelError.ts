import { hasErrorCode } from '@goreto/core';
import { t } from 'i18next';
import { describeError } from '../../i18n/describeError';

/** At the hourly limit the message says when to come back. Any other failure reads the same. */
export function describeModelError(error: unknown): string {
  return hasErrorCode(error, 'rate_limited')
    ? describeError(error)
    : t('errors.assistant_unavailable');
}
