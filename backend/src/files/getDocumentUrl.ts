import { ActionError } from '@goreto/core';
import { runAudited } from '../actions/runAudited';
import type { Handler } from '../actions/types';
import { readFileInfos } from './fileStore';
import { createSignedUrl } from './signedUrls';

/** A link to another user's document is written to the audit log. */
export const getDocumentUrl: Handler<'account.getDocumentUrl'> = async (
  context,
  { fileId },
  user,
) => {
  const [file] = await readFileInfos(context, [fileId]);
  if (!file || (file.ownerId !== user.id && user.role !== 'admin'))
    throw new ActionError('not_found');
  const link = { url: createSignedUrl(context, fileId) };
  if (file.ownerId === user.id) return link;
  const input = { operatorId: file.ownerId, fileId };
  return runAudited(
    context,
    { action: 'account.getDocumentUrl', adminId: user.id, input },
    async () => link,
  );
};
