export type PhotoSize = 'thumbnail' | 'full';

/** A photo is two files, one per size. */
export function getPhotoFileId(photoId: string, size: PhotoSize): string {
  return `${photoId}_${size}`;
}

export function getPhotoUrl(functionsUrl: string, photoId: string, size: PhotoSize): string {
  return `${functionsUrl}/files/${getPhotoFileId(photoId, size)}`;
}
