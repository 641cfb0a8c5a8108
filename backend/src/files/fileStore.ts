import type { StoredFile } from '@goreto/core';
import type { Context } from '../context';

// The only module that knows where file bytes live; an object store would replace it.

export async function saveFile(context: Context, fileId: string, file: StoredFile): Promise<void> {
  await context.collections.files.doc(fileId).set(file);
}

export async function readFile(context: Context, fileId: string): Promise<StoredFile | undefined> {
  return (await context.collections.files.doc(fileId).get()).data();
}
