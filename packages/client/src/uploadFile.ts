import type { ActionInput } from '@goreto/core';
import { ActionError, MINUTE_MS } from '@goreto/core/startup';
import type { Auth } from 'firebase/auth';
import { getCallableUrl } from './callAction';
import { throwActionError, toActionError } from './toActionError';

/** Counted from the last progress event, so that a slow upload can take as long as it needs. */
const STALL_TIMEOUT_MS = MINUTE_MS;

type UploadAction = 'catalogue.uploadPhoto' | 'account.uploadDocument';

/** Speaks the callable protocol over XMLHttpRequest, because the SDK reports no upload progress. */
export function createFileUploader(auth: Auth, functionsUrl: string) {
  return async function uploadFile<Name extends UploadAction>(
    action: Name,
    input: ActionInput<Name>,
    onProgress: (fraction: number) => void,
  ): Promise<string> {
    const idToken = await auth.currentUser?.getIdToken().catch(throwActionError);
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('POST', getCallableUrl(functionsUrl, action));
      request.setRequestHeader('Content-Type', 'application/json');
      request.setRequestHeader('Authorization', `Bearer ${idToken}`);
      request.responseType = 'json';
      const abortRequest = (): void => request.abort();
      let stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
      request.upload.onprogress = ({ loaded, total }) => {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
        onProgress(loaded / total);
      };
      request.onloadend = () => clearTimeout(stallTimer);
      request.onerror = request.onabort = () => reject(new ActionError('unreachable'));
      request.onload = () => {
        // A reply with neither field comes from a proxy or gateway, not from the function.
        const { result, error } = request.response ?? {};
        if (result) resolve(result.id);
        else reject(error ? toActionError(error) : new ActionError('unreachable'));
      };
      request.send(JSON.stringify({ data: { action, input } }));
    });
  };
}
