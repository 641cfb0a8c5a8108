import type { RouteDay } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Circle, Line, Polygon, Polyline, Svg } from 'react-native-svg';
import { Row, Text } from '../../components';
import { formatAltitude } from '../../i18n/format';
import { colors, spacing } from '../../theme';

const HEIGHT = 150;
const INSET = 8;
const AXIS_WIDTH = 60;

/** Each night's sleeping height. `flaggedNights` are drawn larger and in the warning colour. */
export function HeightChart({
  route,
  flaggedNights,
}: {
  route: RouteDay[];
  flaggedNights: number[];
}): ReactNode {
  const width = useWindowDimensions().width - 4 * spacing.lg;
  const altitudesM = route.map(({ sleepAltitudeM }) => sleepAltitudeM);
  const topM = Math.max(1, Math.ceil(Math.max(...altitudesM) / 1000)) * 1000;
  const gridAltitudesM = [0, topM / 2, topM];
  const toX = (index: number): number =>
    AXIS_WIDTH + (index / Math.max(1, route.length - 1)) * (width - AXIS_WIDTH - INSET);
  const toY = (altitudeM: number): number => INSET + (1 - altitudeM / topM) * (HEIGHT - 2 * INSET);
  const points = altitudesM.map((altitudeM, index) => `${toX(index)},${toY(altitudeM)}`).join(' ');

  return (
    <View
      accessible
      role="img"
      aria-label={t('ascent.chartLabel', { heights: altitudesM.map(formatAltitude).join(', ') })}
    >
      <Svg width={width} height={HEIGHT}>
        <Polygon
          points={`${toX(0)},${toY(0)} ${points} ${toX(route.length - 1)},${toY(0)}`}
          fill={colors.primaryTint}
        />
        {gridAltitudesM.map((altitudeM) => (
          <Line
            key={altitudeM}
            x1={AXIS_WIDTH}
            x2={width - INSET}
            y1={toY(altitudeM)}
            y2={toY(altitudeM)}
            stroke={colors.inputBorder}
            strokeDasharray="3 4"
          />
        ))}
        <Polyline
          points={points}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {altitudesM.map((altitudeM, index) => {
          const isFlagged = flaggedNights.includes(index + 1);
          return (
            <Circle
              key={index}
              cx={toX(index)}
              cy={toY(altitudeM)}
              r={isFlagged ? 6.5 : 4}
              fill={isFlagged ? colors.warning : colors.primary}
              stroke={colors.surface}
              strokeWidth={1.5}
            />
          );
        })}
      </Svg>
      {gridAltitudesM.map((altitudeM) => (
        <Text
          key={altitudeM}
          variant="caption"
          allowFontScaling={false}
          style={[styles.axisLabel, { top: toY(altitudeM) - INSET }]}
        >
          {formatAltitude(altitudeM)}
        </Text>
      ))}
      <Row justify="space-between" style={styles.dayLabels}>
        <Text variant="caption">{t('listings.day', { number: 1 })}</Text>
        <Text variant="caption">{t('listings.day', { number: route.length })}</Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  axisLabel: { position: 'absolute' },
  dayLabels: { paddingLeft: AXIS_WIDTH },
});
