import { Directory, File, Paths } from 'expo-file-system';
import type { TextFileStore } from './types';

const TEMPORARY_SUFFIX = '.tmp';

function getDirectory(): Directory {
  return new Directory(Paths.document, 'offline');
}

function getFiles(name: string): [target: File, temporary: File] {
  return [new File(getDirectory(), name), new File(getDirectory(), name + TEMPORARY_SUFFIX)];
}

/**
 * expo-file-system has no atomic write, and a move deletes its target first. So a write goes to
 * a temporary file, which is complete whenever an existing target is gone.
 */
export const textFiles: TextFileStore = {
  read(name) {
    const file = getFiles(name).find(({ exists }) => exists);
    return file?.textSync() ?? null;
  },

  write(name, text) {
    getDirectory().create({ idempotent: true });
    const [target, interrupted] = getFiles(name);
    // Finish an interrupted move first, or this write would truncate the only copy.
    if (!target.exists && interrupted.exists) interrupted.moveSync(target);
    const [, temporary] = getFiles(name);
    temporary.write(text);
    temporary.moveSync(target, { overwrite: true });
  },

  remove(name) {
    for (const file of getFiles(name)) if (file.exists) file.delete();
  },

  list() {
    const directory = getDirectory();
    const entries = directory.exists ? directory.list() : [];
    return entries
      .filter((entry) => entry instanceof File)
      .map((file) => ({
        name: file.name.replace(TEMPORARY_SUFFIX, ''),
        sizeBytes: file.size,
        modifiedAt: file.lastModified ?? 0,
      }));
  },
};
