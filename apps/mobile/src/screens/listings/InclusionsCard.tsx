import type { Listing } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Bullet, Card } from '../../components';

type Inclusions = Pick<Listing, 'inclusionKinds' | 'inclusions'>;

export function InclusionsCard({ trip }: { trip: Inclusions }): ReactNode {
  const lines = new Set([
    ...trip.inclusionKinds.map((kind) => t(`inclusion.${kind}`)),
    ...trip.inclusions,
  ]);
  if (lines.size === 0) return null;
  return (
    <Card title={t('listings.included')} icon="bag-check" gap="sm">
      {[...lines].map((line) => (
        <Bullet key={line} text={line} />
      ))}
    </Card>
  );
}
