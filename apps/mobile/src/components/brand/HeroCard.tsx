import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { Column } from '../base/Stack';
import { Ridges } from './Ridges';

/** The dark green card that opens a page. Its text is `inverse` or `onForest`. */
export function HeroCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column gap="xs" style={styles.card}>
      <Ridges palette="forest" height={92} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radii.large,
    overflow: 'hidden',
    backgroundColor: colors.forest,
  },
});
