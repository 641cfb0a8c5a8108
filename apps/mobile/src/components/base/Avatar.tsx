import type { ReactNode } from 'react';
import { colors, radii } from '../../theme';
import { Column } from './Stack';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  size?: number;
  isOnForest?: boolean;
}

export function Avatar({ name, size = 44, isOnForest }: AvatarProps): ReactNode {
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
        backgroundColor: isOnForest ? colors.primaryTint : colors.primary,
      }}
    >
      <Text
        variant={size > 50 ? 'title' : 'heading'}
        color={isOnForest ? 'forest' : 'inverse'}
        allowFontScaling={false}
      >
        {initial.toUpperCase()}
      </Text>
    </Column>
  );
}
