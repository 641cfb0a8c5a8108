export const TREKKING_REGION_IDS = [
  'everest',
  'annapurna',
  'langtang',
  'manaslu',
  'mustang',
  'dolpo',
  'rara',
  'makalu',
  'kanchenjunga',
] as const;

// prettier-ignore
export const TOWN_IDS = [
  'kathmandu', 'pokhara', 'chitwan', 'lumbini', 'bhaktapur', 'lalitpur', 'nagarkot', 'bandipur',
  'tansen', 'janakpur', 'ilam', 'dharan', 'biratnagar', 'butwal', 'bhairahawa', 'nepalgunj',
  'dhangadhi', 'jumla',
] as const;

export const REGION_IDS = [...TREKKING_REGION_IDS, ...TOWN_IDS] as const;
export type RegionId = (typeof REGION_IDS)[number];
