import {
  getCondition,
  hasHardFrost,
  toLocalDate,
  WEEKDAY_NAMES,
  type ForecastDay,
  type WeatherCondition,
} from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Icon, Row, Text, type IconName } from '../../components';
import { formatWeekday } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { radii, spacing, tones, type ColorName } from '../../theme';

const MISSING = '–';

const CONDITION_ICONS: Record<WeatherCondition, { name: IconName; color: ColorName }> = {
  clear: { name: 'sunny', color: 'star' },
  partlyCloudy: { name: 'partly-sunny', color: 'star' },
  cloudy: { name: 'cloud', color: 'secondary' },
  fog: { name: 'reorder-three', color: 'secondary' },
  rain: { name: 'rainy', color: 'info' },
  freezingRain: { name: 'rainy', color: 'info' },
  snow: { name: 'snow', color: 'info' },
  thunderstorm: { name: 'thunderstorm', color: 'heading' },
};

function formatDegrees(celsius: number | null): string {
  return celsius === null ? MISSING : `${Math.round(celsius)}°`;
}

/** One day's icon, high, low and precipitation. `label` starts its text for screen readers. */
export function ForecastFigures({ day, label }: { day: ForecastDay; label: string }): ReactNode {
  const condition = getCondition(day);
  const [high, low] = [formatDegrees(day.tMaxC), formatDegrees(day.tMinC)];
  const precipitation =
    day.precipMm === null
      ? MISSING
      : String(day.precipMm < 10 ? day.precipMm : Math.round(day.precipMm));
  const description = t('weather.dayLabel', {
    label,
    high,
    low,
    precipitation,
    condition: condition ? t(`weather.conditions.${condition}`) : MISSING,
  });
  return (
    <Column accessible role="img" aria-label={description} align="center" gap="xxs">
      {condition ? <Icon {...CONDITION_ICONS[condition]} size={22} /> : <Text>{MISSING}</Text>}
      <Text variant="strong">{high}</Text>
      <Text
        variant={hasHardFrost(day) ? 'label' : 'caption'}
        color={hasHardFrost(day) ? 'info' : 'secondary'}
      >
        {low}
      </Text>
      <Row gap="xxs">
        <Icon name="water" size={10} color={day.precipMm ? 'info' : 'inputBorder'} />
        <Text variant="caption">{precipitation}</Text>
      </Row>
    </Column>
  );
}

export function ForecastStrip({ days }: { days: ForecastDay[] }): ReactNode {
  const weekdayNames = WEEKDAY_NAMES[useLanguage()];
  return (
    <Row wrap gap="xxs" align="stretch">
      {days.map((day) => (
        <Column
          key={day.date}
          align="center"
          gap="xs"
          style={[styles.day, getCondition(day) === 'snow' && styles.snowDay]}
        >
          <Text aria-hidden variant="label">
            {weekdayNames[toLocalDate(day.date).getDay()]}
          </Text>
          <ForecastFigures day={day} label={formatWeekday(day.date)} />
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  day: {
    flexGrow: 1,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.small,
  },
  snowDay: { backgroundColor: tones.blue.background },
});
