import {
  addCalendarDays,
  countSeatsLeft,
  formatMonthName,
  toLocalDate,
  WEEKDAY_NAMES,
  type Departure,
} from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '../../components';
import { formatBikramSambat } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { colors, radii, spacing } from '../../theme';

const MAX_FONT_SCALE = 1.2;

interface DepartureCalendarProps {
  /** `YYYY-MM` */
  month: string;
  departures: Departure[];
  onSelect(departure: Departure): void;
}

export function DepartureCalendar({
  month,
  departures,
  onSelect,
}: DepartureCalendarProps): ReactNode {
  const language = useLanguage();
  const monthName = formatMonthName(Number(month.slice(5)), language);
  const firstDate = `${month}-01`;
  const leadingDayCount = toLocalDate(firstDate).getDay();
  const dates = Array.from({ length: 31 }, (_, index) => addCalendarDays(firstDate, index)).filter(
    (date) => date.startsWith(month),
  );

  return (
    <View style={styles.grid}>
      <Text
        variant="caption"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.range}
      >
        {formatBikramSambat(firstDate)} – {formatBikramSambat(dates.at(-1) ?? firstDate)}
      </Text>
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
        const availability = count > 0 ? t('departures.left', { count }) : t('departures.full');
        const weekdayName = WEEKDAY_NAMES[language][toLocalDate(date).getDay()];
        return (
          <Touchable
            key={date}
            aria-label={`${weekdayName}, ${monthName} ${index + 1}, ${availability}`}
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
              style={styles.availability}
            >
              {availability}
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
  range: { width: '100%', marginTop: -spacing.sm, marginBottom: spacing.md },
  column: { width: '14.28%', minWidth: 0 },
  day: {
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    borderWidth: 1.5,
    borderColor: colors.surface,
  },
  availability: { fontWeight: '400' },
  available: { backgroundColor: colors.primaryTint },
  full: { backgroundColor: colors.fill },
});
