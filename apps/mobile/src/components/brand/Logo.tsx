import { MARK_SHAPES } from '@goreto/core/startup';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Path, Svg } from 'react-native-svg';
import { Row } from '../base/Stack';
import { Text } from '../base/Text';

export function Logo({ isLarge = false }: { isLarge?: boolean }): ReactNode {
  const size = isLarge ? 52 : 32;
  return (
    <Row gap={isLarge ? 'sm' : 'xs'}>
      <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
        {MARK_SHAPES.map((shape) => (
          <Path key={shape.d} {...shape} strokeLinecap="round" strokeLinejoin="round" />
        ))}
      </Svg>
      <Text variant={isLarge ? 'display' : 'title'} color="forest" allowFontScaling={false}>
        {t('common.appName')}
      </Text>
    </Row>
  );
}
