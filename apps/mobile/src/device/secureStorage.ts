import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

/** Some phones reject values over 2,048 bytes, and a code point takes up to 4. */
const CHUNK_PATTERN = /[^]{1,500}/gu;

/** Chunks alternate between two slots, so an interrupted write leaves the previous value whole. */
interface Manifest {
  slot: 0 | 1;
  chunkCount: number;
}

/** SecureStore allows only letters, digits, `.`, `-` and `_`; Firebase's keys hold `:` and `[`. */
function encodeKey(key: string): string {
  return key.replace(/[^A-Za-z0-9-]/g, (character) => `_${character.charCodeAt(0).toString(16)}_`);
}

function listChunkKeys(key: string, { slot, chunkCount }: Manifest): string[] {
  return Array.from({ length: chunkCount }, (_, index) => `${encodeKey(key)}.${slot}.${index}`);
}

async function readManifest(key: string): Promise<Manifest | null> {
  return JSON.parse((await getItemAsync(encodeKey(key))) ?? 'null') as Manifest | null;
}

async function deleteChunks(key: string, manifest: Manifest | null): Promise<void> {
  if (!manifest) return;
  await Promise.all(listChunkKeys(key, manifest).map((chunkKey) => deleteItemAsync(chunkKey)));
}

/** The storage behind Firebase Auth's persistence. */
export const secureStorage = {
  async getItem(key: string): Promise<string | null> {
    const manifest = await readManifest(key);
    if (!manifest) return null;
    const chunks = await Promise.all(
      listChunkKeys(key, manifest).map((chunkKey) => getItemAsync(chunkKey)),
    );
    return chunks.includes(null) ? null : chunks.join('');
  },

  async setItem(key: string, value: string): Promise<void> {
    const previous = await readManifest(key);
    const chunks = value.match(CHUNK_PATTERN) ?? [];
    const manifest: Manifest = { slot: previous?.slot === 0 ? 1 : 0, chunkCount: chunks.length };
    await Promise.all(
      listChunkKeys(key, manifest).map((chunkKey, index) =>
        setItemAsync(chunkKey, chunks[index] ?? ''),
      ),
    );
    await setItemAsync(encodeKey(key), JSON.stringify(manifest));
    await deleteChunks(key, previous);
  },

  async removeItem(key: string): Promise<void> {
    const manifest = await readManifest(key);
    await deleteItemAsync(encodeKey(key));
    await deleteChunks(key, manifest);
  },
};
