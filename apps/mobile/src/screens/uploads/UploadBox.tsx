import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner, Button, Column, ProgressBar, Row, Text } from '../../components';
import { describeError } from '../../i18n/describeError';
import { colors, radii, spacing } from '../../theme';
import type { UploadQueue } from './useUploadQueue';

interface UploadBoxProps {
  queue: UploadQueue;
  /** Names what is added, for screen readers. */
  subject: string;
  hint: string;
  maxCount: number;
}

/** Offers the camera and the gallery, then shows the upload's progress or failure. */
export function UploadBox({ queue, subject, hint, maxCount }: UploadBoxProps): ReactNode {
  const count = queue.pendingUris.length;
  if (queue.progress !== null) {
    const label = t('uploads.progress', { count, percent: Math.round(queue.progress * 100) });
    return (
      <Column accessible role="progressbar" aria-label={label} gap="sm" style={styles.box}>
        <Text variant="strong">{label}</Text>
        <ProgressBar fraction={queue.progress} />
      </Column>
    );
  }
  if (count > 0) {
    return (
      <Banner
        tone="red"
        icon="cloud-upload"
        title={t('uploads.waiting', { count })}
        message={queue.error ? describeError(queue.error) : t('uploads.interrupted')}
      >
        <Row wrap>
          <Button grow isCompact label={t('common.tryAgain')} onPress={queue.resumeUploads} />
          <Button
            grow
            isCompact
            variant="neutral"
            label={t('uploads.skip')}
            onPress={queue.discardFirst}
          />
        </Row>
      </Banner>
    );
  }
  return (
    <Column gap="md" style={styles.box}>
      <Text variant="caption" align="center">
        {hint}
      </Text>
      <Row wrap>
        {(['camera', 'gallery'] as const).map((source) => (
          <Button
            key={source}
            grow
            isCompact
            variant="outline"
            icon={source === 'camera' ? 'camera' : 'images'}
            label={t(`uploads.${source}`)}
            accessibleLabel={`${subject}: ${t(`uploads.${source}`)}`}
            onPress={() => queue.addPhotos(source, maxCount)}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.primaryLight,
    backgroundColor: colors.primaryPale,
  },
});
