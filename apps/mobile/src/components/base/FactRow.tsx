import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName, Tone } from '../../theme';
import { Icon, IconSquare, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text, useIsLargeText } from './Text';

interface FactProps {
  label: string;
  value: string;
  note?: string;
}

/** A label at the left and its value at the right, as on a receipt. Large text stacks them. */
export function FactRow(props: FactProps & { isTotal?: boolean; color?: ColorName }): ReactNode {
  const isStacked = useIsLargeText();
  const Container = isStacked ? Column : Row;
  const align = isStacked ? undefined : 'right';
  return (
    <Container accessible align="flex-start" gap={isStacked ? undefined : 'md'}>
      <Text variant={props.isTotal ? 'heading' : 'body'} grow={!isStacked}>
        {props.label}
      </Text>
      <Column style={!isStacked && styles.value}>
        <Text variant={props.isTotal ? 'heading' : 'strong'} color={props.color} align={align}>
          {props.value}
        </Text>
        {props.note !== undefined && (
          <Text variant="caption" align={align}>
            {props.note}
          </Text>
        )}
      </Column>
    </Container>
  );
}

/** A small label over its value, beside an icon square. */
export function IconFact(props: FactProps & { icon: IconName; tone?: Tone }): ReactNode {
  return (
    <Row accessible gap="md">
      <IconSquare name={props.icon} tone={props.tone} />
      <Column grow>
        <Text variant="caption">{props.label}</Text>
        <Text variant="strong">{props.value}</Text>
        {props.note !== undefined && <Text variant="caption">{props.note}</Text>}
      </Column>
    </Row>
  );
}

interface BulletProps {
  text: string;
  icon?: IconName;
  color?: ColorName;
}

export function Bullet({
  text,
  icon = 'checkmark-circle',
  color = 'primary',
}: BulletProps): ReactNode {
  return (
    <Row align="flex-start">
      <Icon name={icon} size={19} color={color} />
      <Text grow>{text}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '60%' } });
