import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { colors, spacing, type SpacingName } from '../../theme';
import { useIsLargeText } from './Text';

export interface StackProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  grow?: boolean;
}

export function Column({ gap, align, justify, grow, style, ...props }: StackProps): ReactNode {
  const layout = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify };
  return <View {...props} style={[layout, grow && styles.grow, style]} />;
}

export function Row({ wrap, style, ...props }: StackProps & { wrap?: boolean }): ReactNode {
  return (
    <Column gap="sm" align="center" {...props} style={[styles.row, wrap && styles.wrap, style]} />
  );
}

/** Content with `accessory` at its right, or beneath it when text is large. */
export function SplitRow({
  accessory,
  children,
  ...props
}: StackProps & { accessory: ReactNode }): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Row wrap={isLargeText} {...props}>
      <Column style={isLargeText ? styles.fullWidth : styles.grow}>{children}</Column>
      {accessory}
    </Row>
  );
}

export function Divider(): ReactNode {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  fullWidth: { width: '100%' },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  divider: { height: 1, backgroundColor: colors.divider },
});
