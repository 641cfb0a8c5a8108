import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme';

/** A short row that scrolls sideways, out to the edges of a padded parent. */
export function Rail({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.rail}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The vertical padding leaves room for card shadows, and the margin takes it back.
  rail: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginBottom: -spacing.md },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
