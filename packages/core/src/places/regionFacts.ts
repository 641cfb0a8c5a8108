import type { RegionId } from './regions';

/** A named point with its height. Town coordinates are from GeoNames (CC BY 4.0) or estimated. */
export interface GeoPoint {
  name: string;
  lat: number;
  lon: number;
  altitudeM: number;
}

export interface RegionFacts {
  /** The town itself, or a trekking region's main settlement. */
  centre: GeoPoint;
  /** Other names and spellings, in lower case. The region's id is also a name. */
  aliases: string[];
}

// prettier-ignore
export const REGION_FACTS: Record<RegionId, RegionFacts> = {
  everest: { centre: { name: 'Namche', lat: 27.805, lon: 86.711, altitudeM: 3440 }, aliases: ['khumbu', 'solukhumbu', 'sagarmatha', 'namche', 'lukla', 'सगरमाथा', 'खुम्बु'] },
  annapurna: { centre: { name: 'Ghandruk', lat: 28.376, lon: 83.808, altitudeM: 1940 }, aliases: ['anapurna', 'manang', 'ghandruk', 'अन्नपूर्ण', 'मनाङ', 'घान्द्रुक'] },
  langtang: { centre: { name: 'Kyanjin', lat: 28.212, lon: 85.567, altitudeM: 3870 }, aliases: ['lantang', 'rasuwa', 'syabrubesi', 'लाङटाङ'] },
  manaslu: { centre: { name: 'Samagaun', lat: 28.586, lon: 84.644, altitudeM: 3530 }, aliases: ['manasalu', 'मनास्लु'] },
  mustang: { centre: { name: 'Jomsom', lat: 28.784, lon: 83.735, altitudeM: 2752 }, aliases: ['jomsom', 'muktinath', 'marpha', 'मुस्ताङ', 'मुक्तिनाथ'] },
  dolpo: { centre: { name: 'Ringmo', lat: 29.17, lon: 82.94, altitudeM: 3640 }, aliases: ['dolpa', 'डोल्पा'] },
  rara: { centre: { name: 'Rara Lake', lat: 29.53, lon: 82.09, altitudeM: 2990 }, aliases: ['mugu', 'karnali', 'रारा'] },
  makalu: { centre: { name: 'Makalu Base Camp', lat: 27.84, lon: 87.08, altitudeM: 4870 }, aliases: ['barun', 'मकालु'] },
  kanchenjunga: { centre: { name: 'Ghunsa', lat: 27.66, lon: 87.94, altitudeM: 3420 }, aliases: ['kangchenjunga', 'kanchanjunga', 'taplejung', 'कञ्चनजङ्घा'] },
  kathmandu: { centre: { name: 'Kathmandu', lat: 27.702, lon: 85.321, altitudeM: 1317 }, aliases: ['ktm', 'katmandu', 'thamel', 'काठमाडौं', 'काठमाडौँ'] },
  pokhara: { centre: { name: 'Pokhara', lat: 28.21, lon: 83.986, altitudeM: 820 }, aliases: ['pkr', 'pokhra', 'phewa', 'पोखरा'] },
  chitwan: { centre: { name: 'Sauraha', lat: 27.58, lon: 84.5, altitudeM: 190 }, aliases: ['sauraha', 'bharatpur', 'चितवन', 'सौराहा'] },
  lumbini: { centre: { name: 'Lumbini', lat: 27.48, lon: 83.28, altitudeM: 100 }, aliases: ['लुम्बिनी'] },
  bhaktapur: { centre: { name: 'Bhaktapur', lat: 27.673, lon: 85.43, altitudeM: 1348 }, aliases: ['bhadgaon', 'भक्तपुर'] },
  lalitpur: { centre: { name: 'Lalitpur', lat: 27.677, lon: 85.314, altitudeM: 1334 }, aliases: ['patan', 'ललितपुर', 'पाटन'] },
  nagarkot: { centre: { name: 'Nagarkot', lat: 27.715, lon: 85.521, altitudeM: 1905 }, aliases: ['नगरकोट'] },
  bandipur: { centre: { name: 'Bandipur', lat: 27.94, lon: 84.41, altitudeM: 1030 }, aliases: ['बन्दीपुर'] },
  tansen: { centre: { name: 'Tansen', lat: 27.867, lon: 83.547, altitudeM: 1303 }, aliases: ['palpa', 'तानसेन', 'पाल्पा'] },
  janakpur: { centre: { name: 'Janakpur', lat: 26.718, lon: 85.906, altitudeM: 79 }, aliases: ['janakpurdham', 'जनकपुर'] },
  ilam: { centre: { name: 'Ilam', lat: 26.909, lon: 87.928, altitudeM: 1218 }, aliases: ['illam', 'इलाम'] },
  dharan: { centre: { name: 'Dharan', lat: 26.812, lon: 87.284, altitudeM: 371 }, aliases: ['धरान'] },
  biratnagar: { centre: { name: 'Biratnagar', lat: 26.483, lon: 87.283, altitudeM: 81 }, aliases: ['विराटनगर'] },
  butwal: { centre: { name: 'Butwal', lat: 27.701, lon: 83.448, altitudeM: 322 }, aliases: ['बुटवल'] },
  bhairahawa: { centre: { name: 'Bhairahawa', lat: 27.5, lon: 83.45, altitudeM: 107 }, aliases: ['siddharthanagar', 'भैरहवा'] },
  nepalgunj: { centre: { name: 'Nepalgunj', lat: 28.05, lon: 81.617, altitudeM: 150 }, aliases: ['nepalganj', 'नेपालगञ्ज'] },
  dhangadhi: { centre: { name: 'Dhangadhi', lat: 28.708, lon: 80.596, altitudeM: 180 }, aliases: ['धनगढी'] },
  jumla: { centre: { name: 'Jumla', lat: 29.275, lon: 82.184, altitudeM: 2354 }, aliases: ['जुम्ला'] },
};
