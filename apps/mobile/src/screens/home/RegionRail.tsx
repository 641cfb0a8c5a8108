import { t } from 'i18next';
import type { ReactNode } from 'react';
import { BelowFold, Rail, SectionHeading } from '../../components';
import { RegionTile, useRegionSummaries } from '../listings/RegionTile';

const REGION_COUNT = 8;
const VISIBLE_TILE_COUNT = 3;

export function RegionRail(): ReactNode {
  const regions = useRegionSummaries(REGION_COUNT).data ?? [];
  if (regions.length === 0) return null;
  const tiles = regions.map((region) => <RegionTile key={region.id} region={region} width={132} />);
  return (
    <>
      <SectionHeading title={t('home.regions')} />
      <Rail>
        {tiles.slice(0, VISIBLE_TILE_COUNT)}
        <BelowFold>{tiles.slice(VISIBLE_TILE_COUNT)}</BelowFold>
      </Rail>
    </>
  );
}
