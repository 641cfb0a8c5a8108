import { findPlaces, type KnownRoute, type RegionId } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { ListRow } from '../../components';

export interface PlaceHandlers {
  /** Routes are listed only when this is given. */
  onSelectRoute?(knownRoute: KnownRoute): void;
  onSelectRegion(region: RegionId): void;
}

/** The routes and regions whose names match `text`, or `fallback` when none does. */
export function PlaceRows({
  text,
  fallback,
  onSelectRoute,
  onSelectRegion,
}: PlaceHandlers & { text: string; fallback?: ReactNode }): ReactNode {
  const matches = findPlaces(text);
  const routes = onSelectRoute ? matches.routes : [];
  if (routes.length + matches.regions.length === 0) return fallback;
  return (
    <>
      {routes.map((knownRoute) => (
        <ListRow
          key={knownRoute.id}
          icon="trail-sign"
          title={knownRoute.name}
          subtitle={t(`region.${knownRoute.region}`)}
          onPress={() => onSelectRoute?.(knownRoute)}
        />
      ))}
      {matches.regions.map((region) => (
        <ListRow
          key={region}
          icon="location"
          tone="blue"
          title={t(`region.${region}`)}
          onPress={() => onSelectRegion(region)}
        />
      ))}
    </>
  );
}
