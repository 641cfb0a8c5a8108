import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing, tones, type Tone } from '../../theme';
import { Icon, type IconName } from '../base/Icon';
import { Column, Row } from '../base/Stack';
import { Text } from '../base/Text';

export interface BannerProps {
  tone: Tone;
  icon: IconName;
  title?: string;
  message: string;
  /** Shown at the right of the text. */
  accessory?: ReactNode;
  children?: ReactNode;
}

/** A tinted card that states a condition and what happens next. */
export function Banner({
  tone,
  icon,
  title,
  message,
  accessory,
  children,
}: BannerProps): ReactNode {
  return (
    <Column
      role={tone === 'red' ? 'alert' : undefined}
      gap="sm"
      style={[styles.banner, { backgroundColor: tones[tone].background }]}
    >
      <Row align="flex-start">
        <Icon name={icon} tone={tone} />
        <Column grow gap="xxs">
          {title !== undefined && (
            <Text variant="strong" style={{ color: tones[tone].foreground }}>
              {title}
            </Text>
          )}
          <Text>{message}</Text>
        </Column>
        {accessory}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ banner: { padding: spacing.md, borderRadius: radii.card } });
