import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { colors, typography, type ColorName, type TextVariant } from '../../theme';

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  body: 'body',
  caption: 'secondary',
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Takes the free width of a row. */
  grow?: boolean;
}

export function Text({
  variant = 'body',
  color,
  align,
  grow,
  style,
  ...props
}: TextProps): ReactNode {
  const textColor = colors[color ?? DEFAULT_COLORS[variant] ?? 'heading'];
  return (
    <NativeText
      {...props}
      style={[
        styles[variant],
        styles.base,
        grow && styles.grow,
        { color: textColor, textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ ...typography, base: { flexShrink: 1 }, grow: { flex: 1 } });
