import type { RegionId } from './regions';

/** A named point with its height. Town coordinates are from GeoNames (CC BY 4.0) or estimated. */
export interface GeoPoint {
  name: string;
  lat: number;
  lon: number;
  altitudeM: number;
}

/** The town itself, or a trekking region's main settlement. */
// prettier-ignore
export const REGION_CENTRES: Record<RegionId, GeoPoint> = {
  everest: { name: 'Namche', lat: 27.805, lon: 86.711, altitudeM: 3440 },
  annapurna: { name: 'Ghandruk', lat: 28.376, lon: 83.808, altitudeM: 1940 },
  langtang: { name: 'Kyanjin', lat: 28.212, lon: 85.567, altitudeM: 3870 },
  manaslu: { name: 'Samagaun', lat: 28.586, lon: 84.644, altitudeM: 3530 },
  mustang: { name: 'Jomsom', lat: 28.784, lon: 83.735, altitudeM: 2752 },
  dolpo: { name: 'Ringmo', lat: 29.17, lon: 82.94, altitudeM: 3640 },
  rara: { name: 'Rara Lake', lat: 29.53, lon: 82.09, altitudeM: 2990 },
  makalu: { name: 'Makalu Base Camp', lat: 27.84, lon: 87.08, altitudeM: 4870 },
  kanchenjunga: { name: 'Ghunsa', lat: 27.66, lon: 87.94, altitudeM: 3420 },
  kathmandu: { name: 'Kathmandu', lat: 27.702, lon: 85.321, altitudeM: 1317 },
  pokhara: { name: 'Pokhara', lat: 28.21, lon: 83.986, altitudeM: 820 },
  chitwan: { name: 'Sauraha', lat: 27.58, lon: 84.5, altitudeM: 190 },
  lumbini: { name: 'Lumbini', lat: 27.48, lon: 83.28, altitudeM: 100 },
  bhaktapur: { name: 'Bhaktapur', lat: 27.673, lon: 85.43, altitudeM: 1348 },
  lalitpur: { name: 'Lalitpur', lat: 27.677, lon: 85.314, altitudeM: 1334 },
  nagarkot: { name: 'Nagarkot', lat: 27.715, lon: 85.521, altitudeM: 1905 },
  bandipur: { name: 'Bandipur', lat: 27.94, lon: 84.41, altitudeM: 1030 },
  tansen: { name: 'Tansen', lat: 27.867, lon: 83.547, altitudeM: 1303 },
  janakpur: { name: 'Janakpur', lat: 26.718, lon: 85.906, altitudeM: 79 },
  ilam: { name: 'Ilam', lat: 26.909, lon: 87.928, altitudeM: 1218 },
  dharan: { name: 'Dharan', lat: 26.812, lon: 87.284, altitudeM: 371 },
  biratnagar: { name: 'Biratnagar', lat: 26.483, lon: 87.283, altitudeM: 81 },
  butwal: { name: 'Butwal', lat: 27.701, lon: 83.448, altitudeM: 322 },
  bhairahawa: { name: 'Bhairahawa', lat: 27.5, lon: 83.45, altitudeM: 107 },
  nepalgunj: { name: 'Nepalgunj', lat: 28.05, lon: 81.617, altitudeM: 150 },
  dhangadhi: { name: 'Dhangadhi', lat: 28.708, lon: 80.596, altitudeM: 180 },
  jumla: { name: 'Jumla', lat: 29.275, lon: 82.184, altitudeM: 2354 },
};
