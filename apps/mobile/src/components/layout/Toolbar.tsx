import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Column } from '../base/Stack';
import { FontScaleLimit } from '../base/Text';

/** Controls that stay fixed between the header and a list. */
export function Toolbar({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column gap="sm" style={styles.toolbar}>
      <FontScaleLimit>{children}</FontScaleLimit>
    </Column>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
