import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { HeaderBar, IconButton, Page, ResourceFallback, Text, Touchable } from '../../components';
import { callAction } from '../../data/client';
import { colors, radii } from '../../theme';

const MAX_ZOOM = 4;

/** A private document that opens in a zoomable viewer. It is never cached on disk. */
export function DocumentPreview({ fileId, label }: { fileId: string; label: string }): ReactNode {
  const { width } = useWindowDimensions();
  const [zoom, setZoom] = useState<number | null>(null);
  const [aspectRatio, setAspectRatio] = useState(1.5);
  const { data, error, refetch } = useQuery({
    queryKey: ['documentUrl', fileId],
    queryFn: () => callAction('account.getDocumentUrl', { fileId }),
  });
  if (!data)
    return (
      <ResourceFallback resource={{ data, error, refresh: refetch }} placeholderRowCount={1} />
    );

  const imageProps = {
    source: { uri: data.url },
    cachePolicy: 'memory',
    contentFit: 'contain',
    accessibilityLabel: label,
  } as const;
  function openViewer(): void {
    // The link may have expired since the preview loaded.
    void refetch();
    setZoom(1);
  }
  return (
    <>
      <Touchable aria-label={t('verification.enlarge', { label })} onPress={openViewer}>
        <Image
          {...imageProps}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          style={styles.preview}
        />
      </Touchable>
      {zoom !== null && (
        <Modal statusBarTranslucent aria-label={label} onRequestClose={() => setZoom(null)}>
          <Page>
            <HeaderBar
              left={
                <IconButton icon="close" label={t('common.close')} onPress={() => setZoom(null)} />
              }
              right={
                <>
                  <IconButton
                    icon="remove"
                    label={t('verification.zoomOut')}
                    isDisabled={zoom === 1}
                    onPress={() => setZoom(zoom - 1)}
                  />
                  <IconButton
                    icon="add"
                    label={t('verification.zoomIn')}
                    isDisabled={zoom === MAX_ZOOM}
                    onPress={() => setZoom(zoom + 1)}
                  />
                </>
              }
            >
              <Text variant="heading">{label}</Text>
            </HeaderBar>
            <ScrollView>
              <ScrollView horizontal>
                <Image
                  {...imageProps}
                  allowDownscaling={false}
                  style={{ width: width * zoom, aspectRatio }}
                />
              </ScrollView>
            </ScrollView>
          </Page>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { height: 150, borderRadius: radii.small, backgroundColor: colors.fill },
});
