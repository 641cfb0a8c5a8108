import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';

/** Decorative: the text beside it states the value. */
export function ProgressBar({ fraction }: { fraction: number }): ReactNode {
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${Math.round(Math.min(fraction, 1) * 100)}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radii.round, backgroundColor: colors.border },
  fill: { height: 8, borderRadius: radii.round, backgroundColor: colors.primary },
});
