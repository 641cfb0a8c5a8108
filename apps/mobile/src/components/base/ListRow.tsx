import type { ReactNode } from 'react';
import type { Tone } from '../../theme';
import { Icon, IconSquare, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  trailingIcon?: IconName;
  onPress(): void;
}

/** A row that leads somewhere. */
export function ListRow(props: ListRowProps): ReactNode {
  return (
    <Touchable onPress={props.onPress}>
      <Row gap="md">
        <IconSquare name={props.icon} tone={props.tone} />
        <Column grow>
          <Text variant="heading">{props.title}</Text>
          {props.subtitle !== undefined && <Text variant="caption">{props.subtitle}</Text>}
        </Column>
        <Icon name={props.trailingIcon ?? 'chevron-forward'} size={18} color="secondary" />
      </Row>
    </Touchable>
  );
}
