import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { PhotoSize } from '@goreto/core';
import sharp from 'sharp';
import { resolveFromRoot } from '../../../scripts/paths';
import { createRandom } from '../random';
import { HEIGHT, LIGHTS, WIDTH } from './canvas';
import { SCENES, type SceneName } from './scenes';

const CACHE_DIRECTORY = resolveFromRoot('.dev/photos');
const THUMBNAIL_WIDTH = 480;

export function getSamplePhotoId(scene: SceneName, seed: string): string {
  return `${scene}-${seed}`;
}

async function readOrCreateFile(
  fileName: string,
  createBytes: () => Promise<Buffer>,
): Promise<Buffer> {
  const filePath = path.join(CACHE_DIRECTORY, fileName);
  if (!existsSync(filePath)) {
    const temporaryPath = `${filePath}.${randomUUID()}`;
    await mkdir(CACHE_DIRECTORY, { recursive: true });
    await writeFile(temporaryPath, await createBytes());
    await rename(temporaryPath, filePath);
  }
  return readFile(filePath);
}

/** Draws the scene that `photoId` names, as JPEG. The id seeds the light and the landscape. */
export async function renderPhoto(photoId: string): Promise<Record<PhotoSize, Buffer>> {
  const random = createRandom(photoId);
  const layers = SCENES[photoId.split('-')[0] as SceneName]({ random, light: random.pick(LIGHTS) });
  const mirror = random.pick(['', `translate(${WIDTH} 0) scale(-1 1)`]);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}"><g transform="${mirror}">${layers.join('')}</g></svg>`;
  const hash = createHash('sha256').update(svg).digest('hex').slice(0, 20);
  const full = await readOrCreateFile(`${hash}.jpg`, () =>
    sharp(Buffer.from(svg)).jpeg({ quality: 82 }).toBuffer(),
  );
  const thumbnail = await readOrCreateFile(`${hash}-thumbnail.jpg`, () =>
    sharp(full).resize(THUMBNAIL_WIDTH).jpeg().toBuffer(),
  );
  return { full, thumbnail };
}
