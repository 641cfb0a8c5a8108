import type { TextFileStore } from '@goreto/mobile/src/device/types';

const KEY_PREFIX = 'file:';

function readEntry(name: string): { text: string; modifiedAt: number } | null {
  return JSON.parse(localStorage.getItem(KEY_PREFIX + name) ?? 'null');
}

export const textFiles: TextFileStore = {
  read: (name) => readEntry(name)?.text ?? null,
  write: (name, text) =>
    localStorage.setItem(KEY_PREFIX + name, JSON.stringify({ text, modifiedAt: Date.now() })),
  remove: (name) => localStorage.removeItem(KEY_PREFIX + name),
  list: () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(KEY_PREFIX))
      .map((key) => {
        const name = key.slice(KEY_PREFIX.length);
        const { text = '', modifiedAt = 0 } = readEntry(name) ?? {};
        return { name, sizeBytes: text.length, modifiedAt };
      }),
};
