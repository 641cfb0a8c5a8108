import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme';
import { Column } from '../base/Stack';

/** The root of every screen. Android draws edge to edge, so it needs the keyboard padding too. */
export function Page({ children }: { children: ReactNode }): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      {children}
    </KeyboardAvoidingView>
  );
}

export function CenteredPage({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column justify="center" gap="lg" style={[styles.page, styles.padded]}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  padded: { padding: spacing.lg },
});
