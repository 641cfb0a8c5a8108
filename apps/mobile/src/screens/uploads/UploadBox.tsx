import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Column, Row, Text } from '../../components';
import { colors, radii, spacing } from '../../theme';
import { UploadStatus } from './UploadStatus';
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
  if (queue.pendingUris.length > 0) return <UploadStatus queue={queue} />;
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
