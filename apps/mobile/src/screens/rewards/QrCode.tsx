import { create } from 'qrcode';
import { useMemo, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';
import { colors } from '../../theme';

const SIZE = 180;
/** The blank border that scanners need, in modules. */
const QUIET_ZONE = 4;

export function QrCode({
  text,
  label,
  ref,
}: {
  text: string;
  label: string;
  ref?: Ref<Svg>;
}): ReactNode {
  const { size, data } = useMemo(() => create(text).modules, [text]);
  const side = size + 2 * QUIET_ZONE;
  const squares = Array.from(data, (isDark, index) =>
    isDark
      ? `M${QUIET_ZONE + (index % size)} ${QUIET_ZONE + Math.floor(index / size)}h1v1h-1z`
      : '',
  );
  return (
    <View accessible role="img" aria-label={label}>
      <Svg ref={ref} width={SIZE} height={SIZE} viewBox={`0 0 ${side} ${side}`}>
        <Rect width={side} height={side} fill={colors.surface} />
        <Path d={squares.join('')} fill={colors.heading} />
      </Svg>
    </View>
  );
}
