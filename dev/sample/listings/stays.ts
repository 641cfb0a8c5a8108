import type { SampleTownOffer } from './types';

// prettier-ignore
export const SAMPLE_STAYS: SampleTownOffer[] = [
  {
    title: 'Phewa Lakefront Hotel', category: 'hotel', region: 'pokhara', operatorId: 'lakeside',
    rupees: 5600, days: 2, kinds: ['lodging', 'breakfast'],
    meetingPoint: 'Lakeside Road 6, Pokhara', scenes: ['lake', 'hotel', 'flight'],
    description: 'Balcony rooms facing the lake, a garden for slow breakfasts, and boats at the end of the lane.',
  },
  {
    title: 'Ghandruk Gurung Homestay', category: 'homestay', region: 'annapurna', operatorId: 'gaunghar',
    rupees: 3200, days: 2, kinds: ['lodging', 'meals'],
    meetingPoint: 'Upper Ghandruk, beside the museum', scenes: ['village', 'terraces', 'forest'],
    description: 'A slate-roofed family house facing Annapurna South. Dinner is dal bhat from the terraces below, eaten by the kitchen fire.',
  },
  {
    title: 'Thamel Courtyard Hotel', category: 'hotel', region: 'kathmandu', operatorId: 'chowk',
    rupees: 3400, days: 1, kinds: ['lodging', 'breakfast'],
    meetingPoint: 'Saat Ghumti, Thamel', scenes: ['hotel', 'pagoda', 'stupa'],
    description: 'Quiet brick rooms around a courtyard, two minutes from the gear shops. Leave your bags free of charge while you trek.',
  },
  {
    title: 'Rapti Riverside Lodge', category: 'hotel', region: 'chitwan', operatorId: 'lakeside',
    rupees: 7800, days: 2, kinds: ['lodging', 'meals'],
    meetingPoint: 'River bank, Sauraha', scenes: ['cottage', 'wetland', 'jungle'],
    description: 'Cottages across the river from the national park. Rhinos often come down to drink at dusk.',
  },
  {
    title: 'Ilam Tea Garden Homestay', category: 'homestay', region: 'ilam', operatorId: 'gaunghar',
    rupees: 2900, days: 2, kinds: ['lodging', 'meals'],
    meetingPoint: 'Kanyam, Ilam', scenes: ['terraces', 'village', 'forest'],
    description: 'Stay with a family of tea growers, pick leaves in the morning and taste them in the afternoon.',
  },
  {
    title: 'Nagarkot Ridge Resort', category: 'hotel', region: 'nagarkot', operatorId: 'chowk',
    rupees: 4900, days: 1, kinds: ['lodging', 'breakfast'],
    meetingPoint: 'Tower Road, Nagarkot', scenes: ['lodge', 'terraces', 'forest'],
    description: 'Every room faces the range, so you can watch sunrise from bed. An hour and a half from Kathmandu.',
  },
  {
    title: 'Bandipur Newari House', category: 'homestay', region: 'bandipur', operatorId: 'gaunghar',
    rupees: 1800, days: 1, kinds: ['lodging', 'meals'],
    meetingPoint: 'Main bazaar, Bandipur', scenes: ['village', 'pagoda', 'terraces'],
    description: 'A restored merchant’s house on the traffic-free bazaar, with carved windows and a Newari feast at night.',
  },
  {
    title: 'Lumbini Garden Inn', category: 'hotel', region: 'lumbini', operatorId: 'lakeside',
    rupees: 2800, days: 1, kinds: ['lodging', 'breakfast'],
    meetingPoint: 'Gate 5, Lumbini', scenes: ['cottage', 'stupa', 'wetland'],
    description: 'Cool, simple rooms by the monastic zone, with bicycles to borrow and a vegetarian kitchen.',
  },
  {
    title: 'Namche View Lodge', category: 'hotel', region: 'everest', operatorId: 'khumbu',
    rupees: 6400, days: 2, kinds: ['lodging', 'breakfast'],
    meetingPoint: 'Upper Namche Bazaar', scenes: ['lodge', 'peaks', 'forest'],
    description: 'Heated rooms above the bazaar, made for the two nights that you spend adjusting to the height.',
  },
  {
    title: 'Tharu Village Homestay', category: 'homestay', region: 'chitwan', operatorId: 'gaunghar',
    rupees: 2600, days: 2, kinds: ['lodging', 'meals'],
    meetingPoint: 'Bachhauli, near Sauraha', scenes: ['cottage', 'jungle', 'wetland'],
    description: 'Painted clay houses, river fish for dinner and an evening stick dance, run by the village women’s group.',
  },
  {
    title: 'Bhaktapur Heritage Inn', category: 'hotel', region: 'bhaktapur', operatorId: 'chowk',
    rupees: 3900, days: 1, kinds: ['lodging', 'breakfast'],
    meetingPoint: 'Taumadhi Square, Bhaktapur', scenes: ['pagoda', 'hotel', 'terraces'],
    description: 'Wake to temple bells beside Nyatapola. Breakfast on the roof comes with the town’s famous curd.',
  },
  {
    title: 'Marpha Orchard Homestay', category: 'homestay', region: 'mustang', operatorId: 'farwest',
    rupees: 3600, days: 2, kinds: ['lodging', 'meals'],
    meetingPoint: 'Main lane, Marpha', scenes: ['desert', 'lodge', 'peaks'],
    description: 'A whitewashed Thakali home among apple trees, with buckwheat pancakes and a roof for drying fruit.',
  },
  {
    title: 'Patan Artisan Guest House', category: 'hotel', region: 'lalitpur', operatorId: 'chowk',
    rupees: 3100, days: 1, kinds: ['lodging', 'breakfast'],
    meetingPoint: 'Swotha, Patan', scenes: ['hotel', 'pagoda', 'stupa'],
    description: 'Six rooms above a metalworker’s studio, a short walk from Patan Durbar Square.',
  },
  {
    title: 'Tansen Hill Homestay', category: 'homestay', region: 'tansen', operatorId: 'gaunghar',
    rupees: 1500, days: 1, kinds: ['lodging', 'meals'],
    meetingPoint: 'Shreenagar Road, Tansen', scenes: ['village', 'terraces', 'river'],
    description: 'A weaver’s family home under the pine ridge, with morning mist filling the Madi valley below.',
  },
  {
    title: 'Janakpur Mithila Hotel', category: 'hotel', region: 'janakpur', operatorId: 'chowk',
    rupees: 2400, days: 1, kinds: ['lodging', 'breakfast'],
    meetingPoint: 'Station Road, Janakpur', scenes: ['cottage', 'wetland', 'stupa'],
    description: 'Rooms painted by local Mithila artists, ten minutes on foot from Janaki Mandir.',
  },
  {
    title: 'Briddim Tamang Homestay', category: 'homestay', region: 'langtang', operatorId: 'laligurans',
    rupees: 2700, days: 2, kinds: ['lodging', 'meals'],
    meetingPoint: 'Briddim, above Syabrubesi', scenes: ['lodge', 'village', 'forest'],
    description: 'Butter tea, prayer wheels and wooden houses, in a village half a day’s walk from the road.',
  },
  {
    title: 'Sarangkot Sunrise Hotel', category: 'hotel', region: 'pokhara', operatorId: 'lakeside',
    rupees: 4200, days: 1, kinds: ['lodging', 'breakfast'],
    meetingPoint: 'Sarangkot viewpoint road', scenes: ['hotel', 'flight', 'lake'],
    description: 'On the ridge above Pokhara, with Machhapuchhre at the window and paragliders launching next door.',
  },
  {
    title: 'Jumla Apple Farm Stay', category: 'homestay', region: 'jumla', operatorId: 'farwest',
    rupees: 2500, days: 2, kinds: ['lodging', 'meals'],
    meetingPoint: 'Tila valley, Jumla', scenes: ['village', 'river', 'forest'],
    description: 'Red rice, beans and apples on a working farm, and a good first stop on the way to Rara.',
  },
  {
    title: 'Dharan Foothill Hotel', category: 'hotel', region: 'dharan', operatorId: 'purba',
    rupees: 2300, days: 1, kinds: ['lodging', 'breakfast'],
    meetingPoint: 'Bhanu Chowk, Dharan', scenes: ['hotel', 'terraces', 'forest'],
    description: 'A friendly base for Bhedetar and the eastern hills, close to the clock tower and the bus park.',
  },
  {
    title: 'Biratnagar Garden Hotel', category: 'hotel', region: 'biratnagar', operatorId: 'purba',
    rupees: 2700, days: 1, kinds: ['lodging', 'breakfast', 'transport'],
    meetingPoint: 'Airport Road, Biratnagar', scenes: ['cottage', 'wetland', 'jungle'],
    description: 'Air-conditioned rooms and an airport shuttle, handy for early flights and for Koshi Tappu.',
  },
  {
    title: 'Butwal Tinau Hotel', category: 'hotel', region: 'butwal', operatorId: 'lakeside',
    rupees: 2200, days: 1, kinds: ['lodging', 'breakfast'],
    meetingPoint: 'Traffic Chowk, Butwal', scenes: ['cottage', 'river', 'terraces'],
    description: 'A clean overnight stop where the highway meets the hills, with secure parking.',
  },
  {
    title: 'Bhairahawa Gateway Hotel', category: 'hotel', region: 'bhairahawa', operatorId: 'lakeside',
    rupees: 2600, days: 1, kinds: ['lodging', 'breakfast', 'transport'],
    meetingPoint: 'Buddha Chowk, Bhairahawa', scenes: ['cottage', 'stupa', 'wetland'],
    description: 'Ten minutes from the airport and half an hour from Lumbini, with pick-up included.',
  },
  {
    title: 'Nepalgunj Transit Hotel', category: 'hotel', region: 'nepalgunj', operatorId: 'farwest',
    rupees: 2500, days: 1, kinds: ['lodging', 'breakfast', 'transport'],
    meetingPoint: 'Surkhet Road, Nepalgunj', scenes: ['cottage', 'jungle', 'wetland'],
    description: 'The night before a mountain flight: early breakfast, luggage storage and a ride to the airport.',
  },
  {
    title: 'Rana Tharu Homestay', category: 'homestay', region: 'dhangadhi', operatorId: 'gaunghar',
    rupees: 1400, days: 1, kinds: ['lodging', 'meals'],
    meetingPoint: 'Bhada village, near Dhangadhi', scenes: ['cottage', 'wetland', 'jungle'],
    description: 'A village stay in the far west, with ox-cart rides and birdwatching at Ghodaghodi Lake.',
  },
];
