import type { ReactNode } from 'react';
import { colors, radii } from '../../theme';
import { Column } from './Stack';
import { Text } from './Text';

export function Avatar({ name, size = 44 }: { name: string; size?: number }): ReactNode {
  const [initial = ''] = name;
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: radii.round,
        backgroundColor: colors.primary,
      }}
    >
      <Text variant={size > 50 ? 'title' : 'heading'} color="inverse" allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </Column>
  );
}
