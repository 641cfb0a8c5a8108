import { MINUTE_MS } from '@goreto/core';
import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Banner, Button, Touchable } from '../../components';
import { callAction } from '../../data/client';
import { colors, radii } from '../../theme';
import { DocumentViewer } from './DocumentViewer';

/** Half of a signed link's lifetime. */
const LINK_STALE_TIME_MS = 5 * MINUTE_MS;

interface DocumentPreviewProps {
  fileId: string;
  label: string;
  /** The picked photo, which saves downloading what has just been uploaded. */
  localUri?: string;
}

/** A private document that opens in a zoomable viewer. It is never cached on disk. */
export function DocumentPreview({ fileId, label, localUri }: DocumentPreviewProps): ReactNode {
  const [isEnlarged, setIsEnlarged] = useState(false);
  const [hasImageFailed, setHasImageFailed] = useState(false);
  const link = useQuery({
    queryKey: ['documentUrl', fileId],
    queryFn: () => callAction('account.getDocumentUrl', { fileId }),
    enabled: !localUri,
    staleTime: LINK_STALE_TIME_MS,
    // A link from an earlier visit may have expired.
    gcTime: 0,
    // Each new link downloads the file again, and an admin's is audited.
    refetchOnWindowFocus: false,
  });
  const uri = link.data?.url ?? localUri;

  async function reloadDocument(): Promise<void> {
    await link.refetch();
    setHasImageFailed(false);
  }

  async function openViewer(): Promise<void> {
    if (link.isStale) await link.refetch();
    setIsEnlarged(true);
  }

  if (hasImageFailed || link.error) {
    return (
      <Banner tone="orange" icon="cloud-offline" message={t('verification.documentFailed')}>
        <Button
          isCompact
          variant="neutral"
          label={t('common.tryAgain')}
          accessibleLabel={`${label}: ${t('common.tryAgain')}`}
          isBusy={link.isFetching}
          onPress={reloadDocument}
        />
      </Banner>
    );
  }
  if (!uri)
    return <ActivityIndicator aria-label={label} color={colors.primary} style={styles.preview} />;
  return (
    <>
      <Touchable aria-label={t('verification.enlarge', { label })} onPress={openViewer}>
        <Image
          source={{ uri }}
          cachePolicy="memory"
          contentFit="contain"
          accessibilityLabel={label}
          onError={() => setHasImageFailed(true)}
          style={styles.preview}
        />
      </Touchable>
      {isEnlarged && (
        <DocumentViewer
          uri={uri}
          label={label}
          onError={() => setHasImageFailed(true)}
          onClose={() => setIsEnlarged(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { height: 150, borderRadius: radii.small, backgroundColor: colors.fill },
});
