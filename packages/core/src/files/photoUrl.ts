export type PhotoSize = 'thumbnail' | 'full';

/** A photo is two files, one per size. */
export function getPhotoFileId(photoId: string, size: PhotoSize): string {
  return `${photoId}_${size}`;
}

/** The inverse of `getPhotoFileId`. */
export function getPhotoId(fileId: string): string {
  return fileId.slice(0, fileId.lastIndexOf('_'));
}

export function getPhotoUrl(functionsUrl: string, photoId: string, size: PhotoSize): string {
  return `${functionsUrl}/files/${getPhotoFileId(photoId, size)}`;
}
