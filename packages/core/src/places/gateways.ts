import type { RegionId } from './regions';

/** The town in which a region's treks start and end. */
export const GATEWAY_TOWNS: Partial<Record<RegionId, RegionId>> = {
  everest: 'kathmandu',
  langtang: 'kathmandu',
  manaslu: 'kathmandu',
  makalu: 'kathmandu',
  kanchenjunga: 'kathmandu',
  dolpo: 'kathmandu',
  rara: 'kathmandu',
  annapurna: 'pokhara',
  mustang: 'pokhara',
};

export const NEAREST_TREKKING_REGIONS: Partial<Record<RegionId, RegionId>> = {
  kathmandu: 'langtang',
  lalitpur: 'langtang',
  bhaktapur: 'langtang',
  pokhara: 'annapurna',
  nepalgunj: 'rara',
  jumla: 'rara',
  ilam: 'kanchenjunga',
};
