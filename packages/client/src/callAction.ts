import type { ActionInput, ActionName, ActionOutput } from '@goreto/core';
import type { Auth } from 'firebase/auth';
import { getFunctions, httpsCallableFromURL, type FunctionsError } from 'firebase/functions';
import { toActionError } from './toActionError';

const RETRY_DELAYS_MS = [300, 1000];

export function getCallableUrl(functionsUrl: string, action: ActionName): string {
  return `${functionsUrl}/${action.split('.')[0]}`;
}

function isRetryable(action: ActionName, error: FunctionsError): boolean {
  // A second code would invalidate the one that the user is already reading.
  if (action === 'account.sendCode') return false;
  // After the SDK's timeout, the user has waited long enough.
  if (error.code === 'functions/deadline-exceeded') return false;
  return toActionError(error).code === 'unreachable';
}

/** A dropped request or reply is retried, so a handler must be safe to run twice with one input. */
export function createActionCaller(auth: Auth, functionsUrl: string) {
  const functions = getFunctions(auth.app);
  return async function callAction<Name extends ActionName>(
    action: Name,
    input: ActionInput<Name>,
  ): Promise<ActionOutput<Name>> {
    const callable = httpsCallableFromURL(functions, getCallableUrl(functionsUrl, action));
    const callerId = auth.currentUser?.uid;
    for (let retryCount = 0; ; retryCount += 1) {
      try {
        return (await callable({ action, input })).data as ActionOutput<Name>;
      } catch (error) {
        const delayMs = RETRY_DELAYS_MS[retryCount];
        if (!delayMs || !isRetryable(action, error as FunctionsError)) throw toActionError(error);
        await new Promise((resolve) => setTimeout(resolve, delayMs));
        // The retry would carry the token of whoever has signed in since.
        if (auth.currentUser?.uid !== callerId) throw toActionError(error);
      }
    }
  };
}
