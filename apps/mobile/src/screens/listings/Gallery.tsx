import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Photo, Text, Touchable } from '../../components';
import { colors, radii, spacing } from '../../theme';

const HEIGHT_RATIO = 0.72;

interface PagerProps {
  photoIds: string[];
  width: number;
  height: number;
  contentFit: 'cover' | 'contain';
  onPressPhoto(index: number): void;
  initialIndex?: number;
}

function PhotoPager({
  photoIds,
  width,
  height,
  contentFit,
  onPressPhoto,
  initialIndex = 0,
}: PagerProps): ReactNode {
  const [shownIndex, setShownIndex] = useState(initialIndex);
  return (
    <View>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        contentOffset={{ x: initialIndex * width, y: 0 }}
        onScroll={({ nativeEvent }) =>
          setShownIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {photoIds.map((photoId, index) => (
          <Touchable
            key={photoId}
            aria-label={t('listings.photoLabel', { number: index + 1, total: photoIds.length })}
            onPress={() => onPressPhoto(index)}
          >
            {/* Only the photo on screen is loaded at full size, to save mobile data. */}
            <Photo
              photoId={photoId}
              size={index === shownIndex ? 'full' : 'thumbnail'}
              contentFit={contentFit}
              style={[styles.photo, { width, height }]}
            />
          </Touchable>
        ))}
      </ScrollView>
      <Text aria-hidden variant="label" color="inverse" style={styles.counter}>
        {shownIndex + 1} / {photoIds.length}
      </Text>
    </View>
  );
}

export function Gallery({ photoIds }: { photoIds: string[] }): ReactNode {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const closeViewer = (): void => setViewerIndex(null);
  const width = window.width - 2 * spacing.lg;
  if (photoIds.length === 0) return null;
  return (
    <View style={styles.gallery}>
      <PhotoPager
        photoIds={photoIds}
        width={width}
        height={width * HEIGHT_RATIO}
        contentFit="cover"
        onPressPhoto={setViewerIndex}
      />
      {viewerIndex !== null && (
        <Modal statusBarTranslucent aria-label={t('listings.photos')} onRequestClose={closeViewer}>
          <View style={styles.viewer}>
            <PhotoPager
              photoIds={photoIds}
              initialIndex={viewerIndex}
              width={window.width}
              height={window.height * HEIGHT_RATIO}
              contentFit="contain"
              onPressPhoto={closeViewer}
            />
            <View style={[styles.close, { top: insets.top + spacing.sm }]}>
              <IconButton
                icon="close"
                color="inverse"
                label={t('common.close')}
                onPress={closeViewer}
              />
            </View>
          </View>
        </Modal>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { borderRadius: radii.large, overflow: 'hidden', backgroundColor: colors.divider },
  photo: { backgroundColor: colors.transparent },
  counter: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.badge,
    backgroundColor: colors.photoScrim,
  },
  viewer: { flex: 1, justifyContent: 'center', backgroundColor: colors.heading },
  close: { position: 'absolute', right: spacing.sm },
});
