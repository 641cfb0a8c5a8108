import { createContext, useContext, type ReactNode } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  useWindowDimensions,
  type TextProps as NativeTextProps,
} from 'react-native';
import { insertNoBreakSpaces } from '../../i18n/insertNoBreakSpaces';
import { colors, maxFontScales, typography, type ColorName, type TextVariant } from '../../theme';

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  body: 'body',
  caption: 'secondary',
};

/** The largest font scale at which two labels fit side by side on a 360-point screen. */
const MAX_ROW_FONT_SCALE = 1.4;

const MaxFontScaleContext = createContext<number | undefined>(undefined);

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_ROW_FONT_SCALE;
}

/** For bars that do not scroll, which at full scale would leave no room for the page. */
export function FontScaleLimit({ children }: { children: ReactNode }): ReactNode {
  return <MaxFontScaleContext value={MAX_ROW_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

/** For a modal, which would otherwise inherit the limit of the bar that opens it. */
export function FullFontScale({ children }: { children: ReactNode }): ReactNode {
  return <MaxFontScaleContext value={undefined}>{children}</MaxFontScaleContext>;
}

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
  children,
  ...props
}: TextProps): ReactNode {
  const textColor = colors[color ?? DEFAULT_COLORS[variant] ?? 'heading'];
  const maxFontScale = useContext(MaxFontScaleContext) ?? maxFontScales[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      {...props}
      style={[
        styles[variant],
        styles.base,
        grow && styles.grow,
        { color: textColor, textAlign: align },
        style,
      ]}
    >
      {typeof children === 'string' ? insertNoBreakSpaces(children) : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({ ...typography, base: { flexShrink: 1 }, grow: { flex: 1 } });
