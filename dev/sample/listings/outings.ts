import type { SampleTownOffer } from './types';

// prettier-ignore
export const SAMPLE_OUTINGS: SampleTownOffer[] = [
  {
    title: 'Tandem Paragliding over Phewa', category: 'activity', region: 'pokhara', operatorId: 'updraft',
    rupees: 7500, days: 1, kinds: ['guide', 'gear', 'transport'],
    meetingPoint: 'Hallan Chowk, Lakeside', scenes: ['flight', 'lake', 'terraces'],
    description: 'Half an hour in the air from Sarangkot with a licensed pilot, landing by the lake. No experience is needed.',
  },
  {
    title: 'Kathmandu Stupas and Squares', category: 'tour', region: 'kathmandu', operatorId: 'galli',
    rupees: 3500, days: 1, kinds: ['guide', 'transport', 'permits'],
    meetingPoint: 'Garden of Dreams gate, Thamel', scenes: ['stupa', 'pagoda', 'hotel'],
    description: 'Swayambhu, Durbar Square, Pashupatinath and Boudha in one day, ending with butter lamps at dusk.',
  },
  {
    title: 'Chitwan Jungle Safari', category: 'tour', region: 'chitwan', operatorId: 'galli',
    rupees: 12500, days: 3, kinds: ['guide', 'lodging', 'meals', 'permits', 'transport'],
    meetingPoint: 'Sauraha bus park', scenes: ['jungle', 'wetland', 'cottage'],
    description: 'Jeep, canoe and walking safaris with a naturalist, looking for rhinos, gharials and hornbills.',
  },
  {
    title: 'Trishuli River Rafting', category: 'activity', region: 'kathmandu', operatorId: 'updraft',
    rupees: 3800, days: 1, kinds: ['guide', 'gear', 'meals', 'transport'],
    meetingPoint: 'Sorhakhutte bus stop, Kathmandu', scenes: ['river', 'forest', 'terraces'],
    description: 'Three hours of lively rapids and calm pools, with lunch on a sandy beach. Fine for first-timers who can swim.',
  },
  {
    title: 'Bhaktapur Pottery and Temples', category: 'tour', region: 'bhaktapur', operatorId: 'galli',
    rupees: 2400, days: 1, kinds: ['guide', 'permits'],
    meetingPoint: 'Durbar Square gate, Bhaktapur', scenes: ['pagoda', 'village', 'terraces'],
    description: 'Walk the old brick town with a local guide, then throw your own pot in Pottery Square.',
  },
  {
    title: 'Lumbini Pilgrimage Tour', category: 'tour', region: 'lumbini', operatorId: 'galli',
    rupees: 6800, days: 2, kinds: ['guide', 'lodging', 'breakfast', 'transport'],
    meetingPoint: 'Bhairahawa airport', scenes: ['stupa', 'wetland', 'cottage'],
    description: 'The Maya Devi Temple, the monasteries of many nations, and the ruins of Tilaurakot.',
  },
  {
    title: 'Phewa Lake Boating and Peace Pagoda', category: 'activity', region: 'pokhara', operatorId: 'updraft',
    rupees: 1800, days: 1, kinds: ['guide', 'gear'],
    meetingPoint: 'Barahi Ghat, Lakeside', scenes: ['lake', 'stupa', 'forest'],
    description: 'Row across the lake and climb through forest to the white stupa on the ridge.',
  },
  {
    title: 'Muktinath Jeep Tour', category: 'tour', region: 'mustang', operatorId: 'farwest',
    rupees: 16500, days: 4, kinds: ['guide', 'lodging', 'meals', 'permits', 'transport'],
    meetingPoint: 'Tourist bus park, Pokhara', scenes: ['desert', 'peaks', 'lodge'],
    description: 'Drive the Kali Gandaki gorge to the temple of 108 spouts, stopping at Tatopani and Marpha.',
  },
  {
    title: 'Nagarkot Sunrise Hike', category: 'activity', region: 'nagarkot', operatorId: 'galli',
    rupees: 2200, days: 1, kinds: ['guide', 'breakfast', 'transport'],
    meetingPoint: 'Nagarkot bus stop', scenes: ['forest', 'terraces', 'pagoda'],
    description: 'Sunrise over the range, then an easy downhill walk through villages to Changu Narayan.',
  },
  {
    title: 'Patan Food and Craft Walk', category: 'tour', region: 'lalitpur', operatorId: 'galli',
    rupees: 2600, days: 1, kinds: ['guide', 'meals'],
    meetingPoint: 'Patan Dhoka', scenes: ['pagoda', 'stupa', 'hotel'],
    description: 'Hidden courtyards, bronze workshops and six tastings, from bara to yomari.',
  },
  {
    title: 'Rapti Canoe and Birdwatching', category: 'activity', region: 'chitwan', operatorId: 'updraft',
    rupees: 1900, days: 1, kinds: ['guide', 'permits', 'gear'],
    meetingPoint: 'Canoe ghat, Sauraha', scenes: ['wetland', 'jungle', 'cottage'],
    description: 'Drift past basking crocodiles and kingfishers in a dugout, with binoculars provided.',
  },
  {
    title: 'Ilam Tea Country Tour', category: 'tour', region: 'ilam', operatorId: 'purba',
    rupees: 9800, days: 3, kinds: ['guide', 'lodging', 'meals', 'transport'],
    meetingPoint: 'Bhadrapur airport', scenes: ['terraces', 'lake', 'village'],
    description: 'Tea estates, a factory visit, Mai Pokhari and sunrise from Antu Danda.',
  },
  {
    title: 'Bhote Koshi White Water', category: 'activity', region: 'kathmandu', operatorId: 'updraft',
    rupees: 8900, days: 2, kinds: ['guide', 'gear', 'meals', 'lodging', 'transport'],
    meetingPoint: 'Sorhakhutte bus stop, Kathmandu', scenes: ['river', 'forest', 'lodge'],
    description: 'Steep, continuous rapids and a night at a riverside camp. For strong swimmers.',
  },
  {
    title: 'Janakpur Mithila Art Tour', category: 'tour', region: 'janakpur', operatorId: 'galli',
    rupees: 2100, days: 1, kinds: ['guide', 'meals'],
    meetingPoint: 'Janaki Mandir gate', scenes: ['wetland', 'cottage', 'stupa'],
    description: 'The temple, the sacred ponds and a painting lesson with a women’s cooperative.',
  },
  {
    title: 'Siddha Cave Hike', category: 'activity', region: 'bandipur', operatorId: 'updraft',
    rupees: 1500, days: 1, kinds: ['guide', 'gear', 'permits'],
    meetingPoint: 'Bandipur bazaar', scenes: ['terraces', 'forest', 'village'],
    description: 'Walk down through sal forest to a vast limestone cave, with helmets and lamps supplied.',
  },
  {
    title: 'Sherpa Villages Day Tour', category: 'tour', region: 'everest', operatorId: 'khumbu',
    rupees: 4500, days: 1, kinds: ['guide', 'meals'],
    meetingPoint: 'Namche Bazaar stupa', scenes: ['village', 'peaks', 'lodge'],
    description: 'Khumjung, Khunde and a first view of Everest, on a loop that suits a rest day in Namche.',
  },
  {
    title: 'Kathmandu Rim Mountain Biking', category: 'activity', region: 'kathmandu', operatorId: 'updraft',
    rupees: 4200, days: 1, kinds: ['guide', 'gear', 'meals'],
    meetingPoint: 'Budhanilkantha temple gate', scenes: ['forest', 'terraces', 'stupa'],
    description: 'Forest tracks and village trails along the edge of Shivapuri, on a well-kept hardtail.',
  },
  {
    title: 'Tansen and Rani Mahal', category: 'tour', region: 'tansen', operatorId: 'galli',
    rupees: 5400, days: 2, kinds: ['guide', 'lodging', 'meals', 'transport'],
    meetingPoint: 'Tansen bus park', scenes: ['river', 'village', 'terraces'],
    description: 'An old hill town of dhaka weavers, and a lonely palace on the bank of the Kali Gandaki.',
  },
  {
    title: 'Begnas Lake Kayaking', category: 'activity', region: 'pokhara', operatorId: 'updraft',
    rupees: 2900, days: 1, kinds: ['guide', 'gear', 'transport'],
    meetingPoint: 'Hallan Chowk, Lakeside', scenes: ['lake', 'village', 'terraces'],
    description: 'A calm morning’s paddle on Pokhara’s quieter lake, with a lesson first and coffee at a farm.',
  },
  {
    title: 'Pokhara Lakes and Caves', category: 'tour', region: 'pokhara', operatorId: 'fishtail',
    rupees: 2800, days: 1, kinds: ['guide', 'transport', 'permits'],
    meetingPoint: 'Hallan Chowk, Lakeside', scenes: ['lake', 'flight', 'stupa'],
    description: 'Davis Falls, Gupteshwor Cave, the mountain museum and two lakes, by private car.',
  },
];
