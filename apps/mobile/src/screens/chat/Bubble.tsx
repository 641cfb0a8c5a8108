import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Text } from '../../components';
import { colors, radii, spacing } from '../../theme';

interface BubbleProps {
  text: string;
  isOwn: boolean;
  footnote?: string;
}

export function Bubble({ text, isOwn, footnote }: BubbleProps): ReactNode {
  return (
    <Column accessible style={[styles.bubble, isOwn ? styles.own : styles.other]}>
      <Text selectable color={isOwn ? 'inverse' : 'heading'}>
        {text}
      </Text>
      {footnote !== undefined && (
        <Text variant="caption" align="right" color={isOwn ? 'primaryTint' : 'secondary'}>
          {footnote}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '86%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  own: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.primary,
  },
  other: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
