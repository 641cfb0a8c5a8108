import type { ActionInput } from '@goreto/core';
import { ActionError, MINUTE_MS } from '@goreto/core/startup';
import type { Auth } from 'firebase/auth';
import { getCallableUrl } from './callAction';
import { throwActionError, toActionError } from './toActionError';

const UPLOAD_TIMEOUT_MS = 3 * MINUTE_MS;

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
      request.timeout = UPLOAD_TIMEOUT_MS;
      request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
      request.onerror = request.ontimeout = () => reject(new ActionError('unreachable'));
      request.onload = () => {
        const { result, error = {} } = request.response ?? {};
        if (result) resolve(result.id);
        else reject(toActionError(error));
      };
      request.send(JSON.stringify({ data: { action, input } }));
    });
  };
}
