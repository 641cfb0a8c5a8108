import type { ActionInput, ActionName, ActionOutput } from '@goreto/core';
import type { FirebaseApp } from 'firebase/app';
import { getFunctions, httpsCallableFromURL } from 'firebase/functions';
import { throwActionError } from './toActionError';

export function createActionCaller(app: FirebaseApp, functionsUrl: string) {
  const functions = getFunctions(app);
  return async function callAction<Name extends ActionName>(
    action: Name,
    input: ActionInput<Name>,
  ): Promise<ActionOutput<Name>> {
    const [callableName] = action.split('.');
    const callable = httpsCallableFromURL(functions, `${functionsUrl}/${callableName}`);
    const { data } = await callable({ action, input }).catch(throwActionError);
    return data as ActionOutput<Name>;
  };
}
