import { getCondition, hasHardFrost, type WeatherCache } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Button, Card, Pill, Placeholder, Row, Text } from '../../components';
import { useToday } from '../../data/useNow';
import { ForecastStrip } from './ForecastStrip';
import { useForecast } from './useForecast';

interface ForecastCardProps {
  forecast: WeatherCache | null | undefined;
  onRetry?(): void;
}

export function ForecastCard({ forecast, onRetry }: ForecastCardProps): ReactNode {
  const today = useToday();
  const days = forecast?.days.filter(({ date }) => date >= today) ?? [];
  const hasSnow = days.some((day) => getCondition(day) === 'snow');
  const hasFrost = days.some(hasHardFrost);
  return (
    <Card title={t('weather.title')} icon="partly-sunny" gap="sm">
      {forecast && days.length > 0 ? (
        <>
          <Text>{t('weather.point', { ...forecast.point })}</Text>
          <ForecastStrip days={days} />
          {(hasSnow || hasFrost) && (
            <Row wrap>
              {hasSnow && <Pill tone="blue" icon="snow" label={t('weather.snow')} />}
              {hasFrost && <Pill tone="blue" icon="thermometer" label={t('weather.hardFrost')} />}
            </Row>
          )}
          <Text variant="caption">
            {t('weather.asOf', { credit: forecast.credit, fetchedAt: forecast.fetchedAt })}
          </Text>
        </>
      ) : (
        <>
          <Text>{t('errors.forecast_unavailable')}</Text>
          {onRetry && (
            <Button isCompact variant="neutral" label={t('common.tryAgain')} onPress={onRetry} />
          )}
        </>
      )}
    </Card>
  );
}

export function WeatherCard({ listingId }: { listingId: string }): ReactNode {
  const { data, error, refresh } = useForecast(listingId);
  return data || error ? (
    <ForecastCard forecast={data} onRetry={() => void refresh()} />
  ) : (
    <Placeholder rowCount={2} />
  );
}
