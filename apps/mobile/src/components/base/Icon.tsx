// The native build links the font. The default entry would ship a second copy as an asset.
import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ReactNode } from 'react';
import { colors, radii, tones, type ColorName, type Tone } from '../../theme';
import { Column } from './Stack';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Overrides `color` with the tone's foreground. */
  tone?: Tone;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 20, color = 'heading', tone }: IconProps): ReactNode {
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={tone ? tones[tone].foreground : colors[color]}
    />
  );
}

/** A solid icon on a pastel square. */
export function IconSquare({
  name,
  size = 36,
  tone = 'green',
}: Omit<IconProps, 'color'>): ReactNode {
  const backgroundColor = tones[tone].background;
  return (
    <Column
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: size > 48 ? radii.card : radii.small,
        backgroundColor,
      }}
    >
      <Icon name={name} size={Math.round(size * 0.52)} tone={tone} />
    </Column>
  );
}
