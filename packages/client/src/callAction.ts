import type { ActionInput, ActionName, ActionOutput } from '@goreto/core';
import type { FirebaseApp } from 'firebase/app';
import { getFunctions, httpsCallableFromURL } from 'firebase/functions';
import { throwActionError } from './toActionError';

export function getCallableUrl(functionsUrl: string, action: ActionName): string {
  return `${functionsUrl}/${action.split('.')[0]}`;
}

export function createActionCaller(app: FirebaseApp, functionsUrl: string) {
  const functions = getFunctions(app);
  return async function callAction<Name extends ActionName>(
    action: Name,
    input: ActionInput<Name>,
  ): Promise<ActionOutput<Name>> {
    const callable = httpsCallableFromURL(functions, getCallableUrl(functionsUrl, action));
    const { data } = await callable({ action, input }).catch(throwActionError);
    return data as ActionOutput<Name>;
  };
}
