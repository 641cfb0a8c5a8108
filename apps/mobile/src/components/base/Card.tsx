import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, shadows, spacing } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Column, Row, SplitRow, type StackProps } from './Stack';
import { Text } from './Text';

interface CardProps extends StackProps {
  title?: string;
  icon?: IconName;
  /** Shown at the right of the title. */
  accessory?: ReactNode;
  /** Tighter padding, for a row of a list. */
  isCompact?: boolean;
}

export function Card({
  title,
  icon,
  accessory,
  isCompact,
  children,
  style,
  ...props
}: CardProps): ReactNode {
  return (
    <Column gap="md" {...props} style={[styles.card, isCompact && styles.compact, style]}>
      {title !== undefined && (
        <SplitRow accessory={accessory}>
          <Row>
            {icon && <Icon name={icon} color="primary" />}
            <Text variant="heading" role="heading" grow>
              {title}
            </Text>
          </Row>
        </SplitRow>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radii.large,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  compact: { padding: spacing.md, borderRadius: radii.card },
});
