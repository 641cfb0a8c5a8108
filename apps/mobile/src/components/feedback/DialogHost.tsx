import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { useDialog } from '../../stores/dialog';
import { colors, spacing } from '../../theme';
import { Button } from '../base/Button';
import { Card } from '../base/Card';
import { Text } from '../base/Text';

export function DialogHost(): ReactNode {
  const { dialog } = useDialog();
  if (!dialog) return null;
  const dismiss = (): void => dialog.close(false);
  return (
    <Modal transparent statusBarTranslucent aria-label={dialog.title} onRequestClose={dismiss}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.content}>
        <Card style={styles.card} onAccessibilityEscape={dismiss}>
          <Text variant="section" role="heading">
            {dialog.title}
          </Text>
          <Text>{dialog.message}</Text>
          <Button
            variant={dialog.isDestructive ? 'danger' : 'primary'}
            label={dialog.confirmLabel}
            onPress={() => dialog.close(true)}
          />
          <Button
            variant="neutral"
            label={dialog.dismissLabel ?? t('common.notNow')}
            onPress={dismiss}
          />
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
  card: { padding: spacing.xl },
});
