import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Column } from '../base/Stack';

/** Controls that stay fixed between the header and a list. */
export function Toolbar({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column gap="sm" style={styles.toolbar}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
