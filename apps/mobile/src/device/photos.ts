import { ActionError, MAX_PHOTO_BYTES } from '@goreto/core';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

export type PhotoSource = 'camera' | 'gallery';

const TARGETS = {
  thumbnail: { maxSide: 480, bytes: 30_000 },
  full: { maxSide: 1280, bytes: 240_000 },
  document: { maxSide: 1800, bytes: 600_000 },
};
const QUALITY_STEPS = [0.75, 0.55, 0.35];

/** Returns local URIs; none when the user closes the picker. */
export async function pickPhotos(source: PhotoSource, maxCount: number): Promise<string[]> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted)
    throw new ActionError('camera_denied');
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const { assets } = await launchPicker({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
  if (assets && assets.length > maxCount) throw new ActionError('too_many_photos');
  return assets?.map(({ uri }) => uri) ?? [];
}

/** Returns a base64 JPEG. Decoding turns the picture upright, and encoding drops its location. */
export async function shrinkPhoto(uri: string, targetName: keyof typeof TARGETS): Promise<string> {
  const { maxSide, bytes } = TARGETS[targetName];
  const manipulator = ImageManipulator.manipulate(uri);
  const { width, height } = await manipulator.renderAsync().catch(() => {
    throw new ActionError('photo_invalid');
  });
  const size =
    width >= height ? { width: Math.min(width, maxSide) } : { height: Math.min(height, maxSide) };
  const image = await manipulator.resize(size).renderAsync();

  let base64 = '';
  const getByteCount = (): number => base64.length * 0.75;
  for (const compress of QUALITY_STEPS) {
    base64 =
      (await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true })).base64 ?? '';
    if (getByteCount() <= bytes) break;
  }
  if (getByteCount() > MAX_PHOTO_BYTES) throw new ActionError('photo_too_large');
  return base64;
}
