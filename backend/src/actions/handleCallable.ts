import { ActionError, isActionName, type CallableName } from '@goreto/core';
import { HttpsError, type CallableRequest } from 'firebase-functions/https';
import type { Context } from '../context';
import { logFailure } from '../logFailure';
import { runAction } from './runAction';

/** Google's front end appends the peer's address; earlier entries are supplied by the caller. */
function getIpAddress({ rawRequest }: CallableRequest): string {
  const forwardedAddress = rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim();
  return forwardedAddress ?? rawRequest.ip ?? 'unknown';
}

function toHttpsError({ code, field, values }: ActionError): HttpsError {
  const status = code === 'internal' ? 'internal' : 'failed-precondition';
  return new HttpsError(status, code, { code, field, values });
}

/** Serves a request of the form `{ action, input }`. */
export async function handleCallable(
  context: Context,
  callableName: CallableName,
  request: CallableRequest<{ action?: unknown; input?: unknown } | null>,
): Promise<unknown> {
  const { action, input } = request.data ?? {};
  if (!isActionName(action) || !action.startsWith(`${callableName}.`)) {
    throw toHttpsError(new ActionError('not_found'));
  }
  const userId = request.auth?.uid ?? null;
  try {
    return await runAction(context, action, input, { userId, ipAddress: getIpAddress(request) });
  } catch (error) {
    if (error instanceof ActionError) throw toHttpsError(error);
    logFailure(action, error, { userId });
    throw toHttpsError(new ActionError('internal'));
  }
}
