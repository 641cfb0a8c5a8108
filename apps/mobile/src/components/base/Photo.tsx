import { getPhotoUrl, type PhotoSize } from '@goreto/core/startup';
import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getServices } from '../../services';
import { radii, ridgePalettes } from '../../theme';
import { Ridges } from '../brand/Ridges';
import { usePhotoRequest } from './usePhotoRequest';

interface PhotoProps extends Pick<ImageProps, 'style' | 'contentFit'> {
  photoId: string | null | undefined;
  size?: PhotoSize;
}

/**
 * A listing photo. A full-size one shows its cached thumbnail until it has loaded. A thumbnail that
 * fails to load shows a drawing until it is requested again.
 */
export function Photo({
  photoId,
  size = 'thumbnail',
  contentFit = 'cover',
  style,
}: PhotoProps): ReactNode {
  const { hasFailed, reportFailure } = usePhotoRequest(photoId);
  if (!photoId || (size === 'thumbnail' && hasFailed)) {
    return (
      <View style={[styles.fallback, style]}>
        <Ridges palette="meadow" height="60%" />
      </View>
    );
  }

  const getSource = (sourceSize: PhotoSize): ImageProps['placeholder'] => ({
    uri: getPhotoUrl(getServices().functionsUrl, photoId, sourceSize),
  });
  return (
    <Image
      aria-hidden
      accessibilityLabel=""
      source={getSource(size)}
      placeholder={size === 'full' ? getSource('thumbnail') : null}
      contentFit={contentFit}
      placeholderContentFit={contentFit}
      recyclingKey={photoId}
      onError={reportFailure}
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

const styles = StyleSheet.create({
  photo: { backgroundColor: ridgePalettes.mist[1] },
  fallback: { overflow: 'hidden', backgroundColor: ridgePalettes.mist[0] },
});
