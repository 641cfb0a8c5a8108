import { ActionError } from '@goreto/core';
import type { Handler } from '../actions/types';
import { readFileInfos } from './fileStore';
import { createSignedUrl } from './signedUrls';

export const getDocumentUrl: Handler<'account.getDocumentUrl'> = async (
  context,
  { fileId },
  user,
) => {
  const [file] = await readFileInfos(context, [fileId]);
  if (!file || (file.ownerId !== user.id && user.role !== 'admin'))
    throw new ActionError('not_found');
  return { url: createSignedUrl(context, fileId) };
};
