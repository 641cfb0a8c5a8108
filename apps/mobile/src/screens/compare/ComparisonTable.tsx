import type { Listing } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, Icon, IconButton, Photo, Row, Text, Touchable } from '../../components';
import { useToday } from '../../data/useNow';
import { joinFacts } from '../../i18n/format';
import { removeFromComparison } from '../../stores/comparison';
import { colors, radii, spacing } from '../../theme';
import { showListing } from '../listings/useListing';
import { ForecastFigures } from '../weather/ForecastStrip';
import { useForecast } from '../weather/useForecast';
import { isBestInRow, listComparisonRows } from './comparisonRows';

function TrekHeading({ trek }: { trek: Listing }): ReactNode {
  return (
    <Column grow justify="space-between">
      <Touchable onPress={() => showListing(trek)}>
        <Photo photoId={trek.photos[0]} style={styles.photo} />
        <Text variant="label" align="center">
          {trek.title}
        </Text>
      </Touchable>
      <IconButton
        icon="close-circle-outline"
        color="secondary"
        label={t('common.removeItem', { name: trek.title })}
        onPress={() => removeFromComparison(trek.id)}
      />
    </Column>
  );
}

function TodayForecast({ trek }: { trek: Listing }): ReactNode {
  const today = useToday();
  const day = useForecast(trek.id).data?.days.find(({ date }) => date === today);
  return (
    <Column grow align="center" style={styles.cell}>
      {day ? <ForecastFigures day={day} label={trek.title} /> : <Text>–</Text>}
    </Column>
  );
}

function TableRow({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="xxs">
      <Text variant="label" color="secondary" role="heading">
        {label}
      </Text>
      <Row gap="xs" align="stretch">
        {children}
      </Row>
    </Column>
  );
}

export function ComparisonTable({ treks, width }: { treks: Listing[]; width: number }): ReactNode {
  return (
    <Card isCompact gap="sm" style={{ width }}>
      <Row gap="xs" align="stretch">
        {treks.map((trek) => (
          <TrekHeading key={trek.id} trek={trek} />
        ))}
      </Row>
      {listComparisonRows().map((row) => (
        <TableRow key={row.label} label={row.label}>
          {treks.map((trek) => {
            const isBest = isBestInRow(row, trek, treks);
            return (
              <Column
                accessible
                role="group"
                key={trek.id}
                aria-label={joinFacts(trek.title, row.format(trek), isBest && t('compare.best'))}
                grow
                align="center"
                style={[styles.cell, isBest && styles.bestCell]}
              >
                <Text variant="label" color={isBest ? 'primaryDark' : 'heading'} align="center">
                  {row.format(trek)}
                </Text>
                {isBest && (
                  <Column style={styles.bestMark}>
                    <Icon name="checkmark-circle" size={14} color="primary" />
                  </Column>
                )}
              </Column>
            );
          })}
        </TableRow>
      ))}
      <TableRow label={t('compare.today')}>
        {treks.map((trek) => (
          <TodayForecast key={trek.id} trek={trek} />
        ))}
      </TableRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { height: 72, marginBottom: spacing.xs, borderRadius: radii.small },
  cell: { paddingVertical: spacing.sm, borderRadius: radii.badge, backgroundColor: colors.page },
  bestCell: { backgroundColor: colors.primaryTint },
  bestMark: { position: 'absolute', bottom: -4, right: -2 },
});
