import { ActionError } from '@goreto/core';
import { t } from 'i18next';

export function describeError(error: unknown): string {
  const { code, values } = error instanceof ActionError ? error : new ActionError('internal');
  return t(`errors.${code}`, values);
}
