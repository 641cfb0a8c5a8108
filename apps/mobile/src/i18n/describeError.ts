import { ActionError } from '@goreto/core/startup';
import { t } from 'i18next';

export function describeError(error: unknown): string {
  return error instanceof ActionError
    ? t(`errors.${error.code}`, error.values)
    : t('errors.internal');
}
