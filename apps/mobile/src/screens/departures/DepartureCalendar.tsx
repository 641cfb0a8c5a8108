import {
  addCalendarDays,
  countSeatsLeft,
  toLocalDate,
  WEEKDAY_NAMES,
  type Departure,
  type Listing,
} from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '../../components';
import { formatWeekday } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { colors, radii, spacing } from '../../theme';
import { formatSeatsLeft } from './formatSeatsLeft';

const MAX_FONT_SCALE = 1.2;

interface DepartureCalendarProps {
  /** `YYYY-MM` */
  month: string;
  listing: Listing;
  departures: Departure[];
  onSelect(departure: Departure): void;
}

export function DepartureCalendar({
  month,
  listing,
  departures,
  onSelect,
}: DepartureCalendarProps): ReactNode {
  const language = useLanguage();
  const firstDate = `${month}-01`;
  const leadingDayCount = toLocalDate(firstDate).getDay();
  const dates = Array.from({ length: 31 }, (_, index) => addCalendarDays(firstDate, index)).filter(
    (date) => date.startsWith(month),
  );

  return (
    <View style={styles.grid}>
      {WEEKDAY_NAMES[language].map((name) => (
        <Text
          aria-hidden
          key={name}
          variant="caption"
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.column}
        >
          {name}
        </Text>
      ))}
      {Array.from({ length: leadingDayCount }, (_, index) => (
        <View key={index} style={styles.column} />
      ))}
      {dates.map((date, index) => {
        const departure = departures.find(({ startDate }) => startDate === date);
        if (!departure) {
          return (
            <View aria-hidden key={date} style={[styles.column, styles.day]}>
              <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {index + 1}
              </Text>
            </View>
          );
        }
        const count = countSeatsLeft(departure);
        return (
          <Touchable
            key={date}
            aria-label={`${formatWeekday(date)}, ${formatSeatsLeft(listing, departure)}`}
            onPress={() => onSelect(departure)}
            style={[styles.column, styles.day, count > 0 ? styles.available : styles.full]}
          >
            <Text variant="strong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {index + 1}
            </Text>
            <Text
              variant="pill"
              color={count > 0 ? 'primaryDark' : 'secondary'}
              numberOfLines={1}
              allowFontScaling={false}
            >
              {count > 0 ? t('departures.left', { count }) : t('departures.full')}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin makes seven 44-point columns fit a 360-point screen.
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.sm },
  column: { width: '14.28%', minWidth: 0 },
  day: {
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    borderWidth: 1.5,
    borderColor: colors.surface,
  },
  available: { backgroundColor: colors.primaryTint },
  full: { backgroundColor: colors.fill },
});
