import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { colors, ridgePalettes } from '../../theme';

const FAR_RIDGE =
  'M0 70 34 44 58 58 104 14 138 48 160 38 196 64 246 6 284 46 306 32 348 62 372 46 400 64V120H0Z';
const SNOW =
  'M104 14 122 32 111 29 104 39 97 30 84 33ZM246 6 268 29 255 25 247 38 238 26 224 32ZM306 32 320 42 308 41 302 46 295 39ZM34 44 46 51 35 53 23 53Z';
const MIDDLE_RIDGE = 'M0 88 44 68 86 84 146 60 204 86 262 66 322 86 364 70 400 82V120H0Z';
const NEAR_RIDGE = 'M0 104C50 86 100 92 150 102S250 108 300 96 370 92 400 100V120H0Z';

interface RidgesProps {
  palette: keyof typeof ridgePalettes;
  height: DimensionValue;
}

/** Three mountain ridges along the bottom edge of the parent. */
export function Ridges({ palette, height }: RidgesProps): ReactNode {
  const [far, middle, near] = ridgePalettes[palette];
  return (
    <View aria-hidden style={[styles.ridges, { height }]}>
      <Svg width="100%" height="100%" viewBox="0 0 400 120" preserveAspectRatio="none">
        <Path d={FAR_RIDGE} fill={far} />
        <Path d={SNOW} fill={palette === 'forest' ? near : colors.surface} />
        <Path d={MIDDLE_RIDGE} fill={middle} />
        <Path d={NEAR_RIDGE} fill={near} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ridges: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
