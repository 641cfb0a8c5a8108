import { describeError, hasErrorCode } from '@goreto/core';
import { t } from 'i18next';

/** A refusal that the user can act on says how. Any other failure reads the same. */
export function describeModelError(error: unknown): string {
  return hasErrorCode(error, 'rate_limited') || hasErrorCode(error, 'question_too_broad')
    ? describeError(error)
    : t('errors.assistant_unavailable');
}
