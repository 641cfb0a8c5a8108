import type { Difficulty, RouteDay } from '../listings/records';
import type { GeoPoint } from './regionCentres';
import type { RegionId } from './regions';

/** A well-known trek. Heights and coordinates are estimates, unfit for navigation. */
export interface KnownRoute {
  id: string;
  name: string;
  region: RegionId;
  difficulty: Difficulty;
  maxAltitudeM: number;
  /** The point that stands for the route, usually its highest settlement. */
  point: GeoPoint;
  bestMonths: number[];
  /** Other names and spellings, in lower case. */
  aliases: string[];
  route: RouteDay[];
}

function toRouteDays(stops: [place: string, sleepAltitudeM: number][]): RouteDay[] {
  return stops.map(([place, sleepAltitudeM]) => ({ place, sleepAltitudeM }));
}

// prettier-ignore
export const KNOWN_ROUTES: readonly KnownRoute[] = [
  {
    id: 'everest-base-camp', name: 'Everest Base Camp', region: 'everest', difficulty: 'hard',
    maxAltitudeM: 5545, bestMonths: [3, 4, 5, 9, 10, 11, 12],
    point: { name: 'Gorak Shep', lat: 27.981, lon: 86.829, altitudeM: 5160 },
    aliases: ['ebc', 'everest basecamp', 'kala patthar', 'kalapathar', 'gorakshep', 'सगरमाथा आधार शिविर'],
    route: toRouteDays([
      ['Phakding', 2610], ['Namche', 3440], ['Namche', 3440], ['Tengboche', 3860],
      ['Dingboche', 4410], ['Dingboche', 4410], ['Lobuche', 4910], ['Gorak Shep', 5160],
      ['Pheriche', 4240], ['Namche', 3440], ['Lukla', 2840], ['Kathmandu', 1317],
    ]),
  },
  {
    id: 'gokyo-lakes', name: 'Gokyo Lakes', region: 'everest', difficulty: 'hard',
    maxAltitudeM: 5357, bestMonths: [3, 4, 5, 9, 10, 11, 12],
    point: { name: 'Gokyo', lat: 27.954, lon: 86.695, altitudeM: 4790 },
    aliases: ['gokyo', 'goyko', 'gokyo ri', 'गोक्यो'],
    route: toRouteDays([
      ['Phakding', 2610], ['Namche', 3440], ['Namche', 3440], ['Dole', 4060],
      ['Machhermo', 4470], ['Gokyo', 4790], ['Gokyo', 4790], ['Dole', 4060],
      ['Namche', 3440], ['Lukla', 2840], ['Kathmandu', 1317],
    ]),
  },
  {
    id: 'annapurna-base-camp', name: 'Annapurna Base Camp', region: 'annapurna', difficulty: 'moderate',
    maxAltitudeM: 4130, bestMonths: [3, 4, 5, 9, 10, 11, 12],
    point: { name: 'Annapurna Base Camp', lat: 28.53, lon: 83.878, altitudeM: 4130 },
    aliases: ['abc', 'annapurna basecamp', 'annapurna sanctuary', 'अन्नपूर्ण आधार शिविर'],
    route: toRouteDays([
      ['Ghandruk', 1940], ['Chhomrong', 2170], ['Bamboo', 2310], ['Deurali', 3230],
      ['Machhapuchhre Base Camp', 3700], ['Annapurna Base Camp', 4130], ['Bamboo', 2310], ['Jhinu', 1780],
      ['Pokhara', 820],
    ]),
  },
  {
    id: 'annapurna-circuit', name: 'Annapurna Circuit', region: 'annapurna', difficulty: 'hard',
    maxAltitudeM: 5416, bestMonths: [3, 4, 5, 9, 10, 11],
    point: { name: 'Manang', lat: 28.667, lon: 84.017, altitudeM: 3540 },
    aliases: ['annapurna circle', 'thorong la', 'thorang la', 'thorung la', 'थोरङ ला'],
    route: toRouteDays([
      ['Besisahar', 760], ['Chame', 2710], ['Upper Pisang', 3300], ['Manang', 3540],
      ['Manang', 3540], ['Yak Kharka', 4050], ['Thorong Phedi', 4450], ['Muktinath', 3800],
      ['Jomsom', 2720], ['Pokhara', 820],
    ]),
  },
  {
    id: 'poon-hill', name: 'Poon Hill', region: 'annapurna', difficulty: 'easy',
    maxAltitudeM: 3210, bestMonths: [1, 2, 3, 4, 5, 9, 10, 11, 12],
    point: { name: 'Ghorepani', lat: 28.402, lon: 83.7, altitudeM: 2870 },
    aliases: ['poonhill', 'pun hill', 'ghorepani', 'ghodepani', 'पुनहिल', 'घोडेपानी'],
    route: toRouteDays([
      ['Tikhedhunga', 1520], ['Ghorepani', 2870], ['Tadapani', 2630], ['Ghandruk', 1940],
      ['Pokhara', 820],
    ]),
  },
  {
    id: 'mardi-himal', name: 'Mardi Himal', region: 'annapurna', difficulty: 'moderate',
    maxAltitudeM: 4500, bestMonths: [3, 4, 5, 9, 10, 11, 12],
    point: { name: 'High Camp', lat: 28.43, lon: 83.87, altitudeM: 3580 },
    aliases: ['mardi', 'mhbc', 'मर्दी'],
    route: toRouteDays([
      ['Deurali', 2100], ['Forest Camp', 2500], ['Low Camp', 2900], ['High Camp', 3580],
      ['Sidhing', 1850], ['Pokhara', 820],
    ]),
  },
  {
    id: 'tilicho-lake', name: 'Tilicho Lake', region: 'annapurna', difficulty: 'hard',
    maxAltitudeM: 4919, bestMonths: [4, 5, 9, 10, 11],
    point: { name: 'Tilicho Lake', lat: 28.69, lon: 83.85, altitudeM: 4919 },
    aliases: ['tilicho', 'tilicho tal', 'तिलिचो'],
    route: toRouteDays([
      ['Chame', 2710], ['Pisang', 3200], ['Manang', 3540], ['Manang', 3540],
      ['Khangsar', 3810], ['Tilicho Base Camp', 4200], ['Khangsar', 3810], ['Chame', 2710],
      ['Pokhara', 820],
    ]),
  },
  {
    id: 'langtang-valley', name: 'Langtang Valley', region: 'langtang', difficulty: 'moderate',
    maxAltitudeM: 4773, bestMonths: [3, 4, 5, 9, 10, 11, 12],
    point: { name: 'Kyanjin', lat: 28.212, lon: 85.567, altitudeM: 3870 },
    aliases: ['kyanjin', 'kyenjin', 'kyangin', 'लाङटाङ उपत्यका'],
    route: toRouteDays([
      ['Syabrubesi', 1460], ['Lama Hotel', 2470], ['Langtang', 3430], ['Kyanjin', 3870],
      ['Kyanjin', 3870], ['Lama Hotel', 2470], ['Syabrubesi', 1460],
    ]),
  },
  {
    id: 'gosaikunda', name: 'Gosaikunda', region: 'langtang', difficulty: 'moderate',
    maxAltitudeM: 4380, bestMonths: [4, 5, 8, 10, 11],
    point: { name: 'Gosaikunda', lat: 28.083, lon: 85.415, altitudeM: 4380 },
    aliases: ['gosainkunda', 'gosaikund', 'gosainkund', 'गोसाइँकुण्ड', 'गोसाईकुण्ड'],
    route: toRouteDays([
      ['Dhunche', 1966], ['Chandanbari', 3250], ['Lauribina', 3910], ['Gosaikunda', 4380],
      ['Chandanbari', 3250], ['Dhunche', 1966],
    ]),
  },
  {
    id: 'manaslu-circuit', name: 'Manaslu Circuit', region: 'manaslu', difficulty: 'hard',
    maxAltitudeM: 5106, bestMonths: [3, 4, 5, 9, 10, 11],
    point: { name: 'Samagaun', lat: 28.586, lon: 84.644, altitudeM: 3530 },
    aliases: ['round manaslu', 'larkya', 'larke', 'लार्के'],
    route: toRouteDays([
      ['Machha Khola', 870], ['Jagat', 1340], ['Deng', 1860], ['Namrung', 2630],
      ['Lho', 3180], ['Samagaun', 3530], ['Samagaun', 3530], ['Samdo', 3860],
      ['Dharamsala', 4460], ['Bimthang', 3720], ['Dharapani', 1920], ['Kathmandu', 1317],
    ]),
  },
  {
    id: 'upper-mustang', name: 'Upper Mustang', region: 'mustang', difficulty: 'moderate',
    maxAltitudeM: 4230, bestMonths: [4, 5, 6, 7, 8, 9, 10, 11],
    point: { name: 'Lo Manthang', lat: 29.183, lon: 83.957, altitudeM: 3840 },
    aliases: ['lo manthang', 'lomanthang', 'lo monthang', 'लोमान्थाङ'],
    route: toRouteDays([
      ['Kagbeni', 2800], ['Chele', 3050], ['Syangboche', 3800], ['Ghami', 3520],
      ['Tsarang', 3560], ['Lo Manthang', 3840], ['Lo Manthang', 3840], ['Dhakmar', 3820],
      ['Jomsom', 2720], ['Pokhara', 820],
    ]),
  },
  {
    id: 'rara-lake', name: 'Rara Lake', region: 'rara', difficulty: 'easy',
    maxAltitudeM: 3700, bestMonths: [4, 5, 9, 10, 11],
    point: { name: 'Rara Lake', lat: 29.53, lon: 82.09, altitudeM: 2990 },
    aliases: ['rara tal', 'rara daha', 'रारा ताल'],
    route: toRouteDays([
      ['Nepalgunj', 150], ['Rara', 2990], ['Rara', 2990], ['Murma', 3190],
      ['Talcha', 2735], ['Nepalgunj', 150],
    ]),
  },
  {
    id: 'phoksundo-lake', name: 'Phoksundo Lake', region: 'dolpo', difficulty: 'moderate',
    maxAltitudeM: 3640, bestMonths: [4, 5, 6, 7, 8, 9, 10],
    point: { name: 'Ringmo', lat: 29.17, lon: 82.94, altitudeM: 3640 },
    aliases: ['phoksundo', 'shey phoksundo', 'sheyphoksundo', 'foksundo', 'फोक्सुण्डो'],
    route: toRouteDays([
      ['Nepalgunj', 150], ['Dunai', 2100], ['Chhepka', 2680], ['Jharana', 3100],
      ['Ringmo', 3640], ['Ringmo', 3640], ['Chhepka', 2680], ['Dunai', 2100],
      ['Nepalgunj', 150],
    ]),
  },
  {
    id: 'makalu-base-camp', name: 'Makalu Base Camp', region: 'makalu', difficulty: 'hard',
    maxAltitudeM: 4870, bestMonths: [4, 5, 10, 11],
    point: { name: 'Makalu Base Camp', lat: 27.84, lon: 87.08, altitudeM: 4870 },
    aliases: ['makalu basecamp', 'मकालु आधार शिविर'],
    route: toRouteDays([
      ['Num', 1460], ['Seduwa', 1490], ['Tashigaon', 2100], ['Khongma', 3500],
      ['Khongma', 3500], ['Mumbuk', 3550], ['Yangle', 3600], ['Langmale', 4240],
      ['Makalu Base Camp', 4850], ['Yangle', 3600], ['Khongma', 3500], ['Tashigaon', 2100],
      ['Num', 1460], ['Kathmandu', 1317],
    ]),
  },
  {
    id: 'kanchenjunga-north', name: 'Kanchenjunga North', region: 'kanchenjunga', difficulty: 'hard',
    maxAltitudeM: 5140, bestMonths: [3, 4, 5, 9, 10, 11],
    point: { name: 'Ghunsa', lat: 27.66, lon: 87.94, altitudeM: 3420 },
    aliases: ['kbc', 'kanchenjunga base camp', 'pangpema'],
    route: toRouteDays([
      ['Taplejung', 1870], ['Chirwa', 1270], ['Sekathum', 1600], ['Amjilosa', 2400],
      ['Gyabla', 2730], ['Ghunsa', 3420], ['Ghunsa', 3420], ['Kambachen', 4100],
      ['Kambachen', 4100], ['Lhonak', 4780], ['Lhonak', 4780], ['Ghunsa', 3420],
      ['Amjilosa', 2400], ['Chirwa', 1270], ['Taplejung', 1870], ['Kathmandu', 1317],
    ]),
  },
];

export function findKnownRoute(routeId: string | null | undefined): KnownRoute | undefined {
  return KNOWN_ROUTES.find((route) => route.id === routeId);
}
