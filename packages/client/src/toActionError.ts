import { ActionError, isErrorCode, type ErrorCode, type ErrorDetails } from '@goreto/core/startup';

/** The SDK reports a callable's network failure as `internal`; our own errors carry `details`. */
const ERROR_CODES_BY_SDK_CODE: Record<string, ErrorCode> = {
  'functions/internal': 'unreachable',
  'functions/deadline-exceeded': 'unreachable',
  'functions/unavailable': 'unreachable',
  'functions/unauthenticated': 'unauthenticated',
  'auth/network-request-failed': 'unreachable',
  unavailable: 'unreachable',
  'deadline-exceeded': 'unreachable',
  'permission-denied': 'forbidden',
};

export function toActionError(error: unknown): ActionError {
  if (error instanceof ActionError) return error;
  const { code = '', details } = error as {
    code?: string;
    details?: ErrorDetails & { code?: string };
  };
  if (isErrorCode(details?.code)) return new ActionError(details.code, details);
  const defaultCode = code.startsWith('auth/') ? 'sign_in_refused' : 'internal';
  const actionError = new ActionError(ERROR_CODES_BY_SDK_CODE[code] ?? defaultCode);
  actionError.cause = error;
  return actionError;
}

export function throwActionError(error: unknown): never {
  throw toActionError(error);
}
