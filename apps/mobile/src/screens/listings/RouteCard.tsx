import type { RouteDay } from '@goreto/core';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { Button, Card, Pill, Row, SplitRow, Text } from '../../components';
import { formatAltitude, joinFacts } from '../../i18n/format';

const COLLAPSED_DAY_COUNT = 5;

/** With `todayIndex`, every day is shown and that one is marked. */
export function RouteCard({
  route,
  todayIndex,
}: {
  route: RouteDay[];
  todayIndex?: number;
}): ReactNode {
  const [isExpanded, setIsExpanded] = useState(
    todayIndex !== undefined || route.length <= COLLAPSED_DAY_COUNT + 1,
  );
  if (route.length === 0) return null;
  return (
    <Card title={t('listings.route')} icon="footsteps">
      {route.slice(0, isExpanded ? undefined : COLLAPSED_DAY_COUNT).map((day, index) => (
        <Row accessible key={index}>
          {index === todayIndex ? (
            <Pill icon="navigate" label={t('tripPack.today')} />
          ) : (
            <Pill tone="grey" label={t('listings.day', { number: index + 1 })} />
          )}
          <SplitRow
            grow
            gap="xxs"
            accessory={<Text variant="caption">{formatAltitude(day.sleepAltitudeM)}</Text>}
          >
            <Text variant="strong">
              {joinFacts(day.place, route[index - 1]?.place === day.place && t('listings.restDay'))}
            </Text>
          </SplitRow>
        </Row>
      ))}
      {!isExpanded && (
        <Button
          isCompact
          variant="neutral"
          label={t('listings.showAllDays', { count: route.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
