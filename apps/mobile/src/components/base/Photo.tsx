import { getPhotoUrl, type PhotoSize } from '@goreto/core/startup';
import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getServices } from '../../services';
import { radii, ridgePalettes } from '../../theme';

interface PhotoProps extends Pick<ImageProps, 'style' | 'contentFit'> {
  photoId: string | null | undefined;
  size?: PhotoSize;
}

/** A listing photo. A full-size one shows its cached thumbnail until it has loaded. */
export function Photo({
  photoId,
  size = 'thumbnail',
  contentFit = 'cover',
  style,
}: PhotoProps): ReactNode {
  const getSource = (sourceSize: PhotoSize): ImageProps['placeholder'] =>
    photoId ? { uri: getPhotoUrl(getServices().functionsUrl, photoId, sourceSize) } : null;
  return (
    <Image
      aria-hidden
      accessibilityLabel=""
      source={getSource(size)}
      placeholder={size === 'full' ? getSource('thumbnail') : null}
      contentFit={contentFit}
      placeholderContentFit={contentFit}
      recyclingKey={photoId}
      style={[styles.photo, style]}
    />
  );
}

export function Thumbnail({
  photoId,
  size,
}: Pick<PhotoProps, 'photoId'> & { size: number }): ReactNode {
  return (
    <Photo photoId={photoId} style={{ width: size, height: size, borderRadius: radii.small }} />
  );
}

const styles = StyleSheet.create({ photo: { backgroundColor: ridgePalettes.mist[1] } });
