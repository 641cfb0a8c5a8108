import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type Tone } from '../../theme';
import { Button, type ButtonProps } from '../base/Button';
import { Card } from '../base/Card';
import { IconSquare, type IconName } from '../base/Icon';
import { Text } from '../base/Text';
import { Ridges } from '../brand/Ridges';

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <Card align="center" style={styles.card}>
      <Ridges palette="mist" height={64} />
      <IconSquare name={icon} tone={tone} size={60} />
      <Text variant="section" role="heading" align="center">
        {title}
      </Text>
      <Text align="center">{message}</Text>
      {action && <Button isCompact variant="outline" {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xxl, paddingBottom: 76, overflow: 'hidden' },
});
