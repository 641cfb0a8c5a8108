import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing, tones, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ label, tone = 'green', icon }: PillProps): ReactNode {
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: tones[tone].background }]}>
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <Text variant="pill" style={{ color: tones[tone].foreground }}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.small,
  },
});
