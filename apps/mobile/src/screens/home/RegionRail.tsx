import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Rail, SectionHeading } from '../../components';
import { RegionTile, useRegionSummaries } from '../listings/RegionTile';

const REGION_COUNT = 8;

export function RegionRail(): ReactNode {
  const regions = useRegionSummaries(REGION_COUNT).data ?? [];
  if (regions.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('home.regions')} />
      <Rail>
        {regions.map((region) => (
          <RegionTile key={region.id} region={region} width={132} />
        ))}
      </Rail>
    </>
  );
}
