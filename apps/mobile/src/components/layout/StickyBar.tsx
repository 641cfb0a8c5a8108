import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../theme';
import { Row } from '../base/Stack';
import { FontScaleLimit } from '../base/Text';

/** The bar under a scrolling body that holds the page's main action. */
export function StickyBar({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  return (
    <Row wrap gap="md" justify="space-between" style={[styles.bar, { paddingBottom }]}>
      <FontScaleLimit>{children}</FontScaleLimit>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
