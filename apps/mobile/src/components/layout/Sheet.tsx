import { t } from 'i18next';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { IconButton } from '../base/IconButton';
import { Row } from '../base/Stack';
import { FullFontScale, Text } from '../base/Text';
import { ScrollBody } from './ScrollBody';

interface SheetProps {
  title: string;
  onClose(): void;
  /** A sheet with typed text ignores taps on the scrim, so that a stray tap loses nothing. */
  hasInput?: boolean;
  children: ReactNode;
}

/** A short task that rises from the bottom. Render it only while it is open. */
export function Sheet({ title, onClose, hasInput = false, children }: SheetProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={styles.dismissArea}
          onStartShouldSetResponder={() => !hasInput}
          onResponderRelease={onClose}
        />
        <View style={styles.sheet} onAccessibilityEscape={onClose}>
          <FullFontScale>
            <Row style={styles.header}>
              <Text variant="section" role="heading" grow>
                {title}
              </Text>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </Row>
            <ScrollBody style={styles.body}>{children}</ScrollBody>
          </FullFontScale>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  dismissArea: { flexGrow: 1, minHeight: 64 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: { paddingTop: spacing.sm, paddingLeft: spacing.lg, paddingRight: spacing.sm },
  body: { paddingTop: spacing.xs },
});
