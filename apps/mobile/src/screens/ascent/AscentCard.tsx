import { checkRoute, type AscentRisk, type RouteDay } from '@goreto/core';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { Bullet, Button, Card, Pill, Row, Sheet, Text } from '../../components';
import type { Tone } from '../../theme';
import { HeightChart } from './HeightChart';
import { IllnessSigns } from './IllnessSigns';

const RISK_TONES: Record<AscentRisk, Tone> = { low: 'green', moderate: 'orange', high: 'red' };

export function AscentCard({ route }: { route: RouteDay[] }): ReactNode {
  const [areSignsOpen, setAreSignsOpen] = useState(false);
  if (route.length === 0) return null;
  const { risk, warnings } = checkRoute(route);
  return (
    <Card title={t('ascent.title')} icon="analytics">
      <HeightChart route={route} flaggedNights={warnings.map(({ night }) => night)} />
      <Row>
        <Pill
          tone={RISK_TONES[risk]}
          label={`${t('ascent.riskLabel')}: ${t(`ascent.risk.${risk}`)}`}
        />
      </Row>
      <Text>{t(`ascent.summary.${risk}`)}</Text>
      {warnings.map((warning) => (
        <Bullet
          key={`${warning.kind} ${warning.night}`}
          icon="alert-circle"
          color="warning"
          text={t(`ascent.warning.${warning.kind}`, {
            ...warning,
            place: route[warning.night - 1]?.place,
          })}
        />
      ))}
      <Button
        isCompact
        variant="neutral"
        icon="medkit-outline"
        label={t('ascent.signsTitle')}
        onPress={() => setAreSignsOpen(true)}
      />
      {areSignsOpen && (
        <Sheet title={t('ascent.signsTitle')} onClose={() => setAreSignsOpen(false)}>
          <IllnessSigns />
        </Sheet>
      )}
    </Card>
  );
}
