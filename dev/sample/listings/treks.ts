import type { SampleTrek } from './types';

// prettier-ignore
export const SAMPLE_TREKS: SampleTrek[] = [
  {
    title: 'Everest Base Camp Trek', routeId: 'everest-base-camp', operatorId: 'khumbu', rupees: 78000,
    extraKinds: ['porter', 'permits', 'meals', 'flights'], scenes: ['peaks', 'lodge', 'forest'],
    description: 'Fly to Lukla and follow the Dudh Koshi through Sherpa villages to the foot of the Khumbu Icefall. Two rest days, at Namche and Dingboche, help you adjust, and the last climb is Kala Patthar at first light.',
  },
  {
    title: 'Annapurna Base Camp Trek', routeId: 'annapurna-base-camp', operatorId: 'fishtail', rupees: 27500,
    extraKinds: ['porter', 'permits', 'meals', 'transport'], scenes: ['forest', 'peaks', 'lodge'],
    description: 'Stone stairways and bamboo forest lead into the Annapurna Sanctuary, a basin ringed by snow peaks. On the way down you soak in the hot springs at Jhinu.',
  },
  {
    title: 'Langtang Valley Trek', routeId: 'langtang-valley', operatorId: 'laligurans', rupees: 21000,
    extraKinds: ['permits', 'meals', 'transport'], scenes: ['lodge', 'forest', 'peaks'],
    description: 'The closest high valley to Kathmandu, reached by road. Walk past yak pastures to Kyanjin, taste its cheese, and climb Kyanjin Ri for the glaciers.',
  },
  {
    title: 'Gokyo Lakes Trek', routeId: 'gokyo-lakes', operatorId: 'khumbu', rupees: 69000,
    extraKinds: ['porter', 'permits', 'meals', 'flights'], scenes: ['tarn', 'peaks', 'lodge'],
    description: 'A quieter side of the Khumbu, with a chain of turquoise lakes beside the Ngozumpa Glacier. From Gokyo Ri you see Everest, Lhotse, Makalu and Cho Oyu together.',
  },
  {
    title: 'Upper Mustang Trek', routeId: 'upper-mustang', operatorId: 'farwest', rupees: 46000,
    extraKinds: ['meals', 'transport'], scenes: ['desert', 'peaks', 'desert'],
    description: 'Red cliffs, cave dwellings and the walled town of Lo Manthang. It lies in the rain shadow, so the trail stays dry through the monsoon.',
  },
  {
    title: 'Poon Hill Sunrise Trek', routeId: 'poon-hill', operatorId: 'fishtail', rupees: 12500,
    extraKinds: ['permits', 'meals', 'transport'], scenes: ['forest', 'village', 'peaks'],
    description: 'A first trek for families and beginners, through rhododendron forest and Gurung villages. Sunrise from Poon Hill lights Dhaulagiri and the Annapurnas.',
  },
  {
    title: 'Manaslu Circuit Trek', routeId: 'manaslu-circuit', operatorId: 'laligurans', rupees: 50000,
    extraKinds: ['porter', 'permits', 'meals', 'transport'], scenes: ['peaks', 'river', 'lodge'],
    description: 'Follow the Budhi Gandaki gorge from rice fields to Tibetan villages, then cross the Larkya La. Long days, few crowds and simple lodges.',
  },
  {
    title: 'Rara Lake Trek', routeId: 'rara-lake', operatorId: 'farwest', rupees: 34000,
    extraKinds: ['permits', 'meals', 'flights'], scenes: ['lake', 'forest', 'village'],
    description: 'Gentle walking around Nepal’s largest lake, in pine and juniper forest. Murma Top gives the whole lake in one view.',
  },
  {
    title: 'Mardi Himal Trek', routeId: 'mardi-himal', operatorId: 'fishtail', rupees: 15500,
    extraKinds: ['permits', 'meals', 'transport'], scenes: ['peaks', 'forest', 'lodge'],
    description: 'A short ridge walk that ends right under Machhapuchhre. Mossy forest for two days, then open views on both sides.',
  },
  {
    title: 'Annapurna Circuit Trek', routeId: 'annapurna-circuit', operatorId: 'fishtail', rupees: 39000,
    extraKinds: ['porter', 'permits', 'meals', 'transport'], scenes: ['lodge', 'desert', 'peaks'],
    description: 'The classic crossing of the Thorong La, from the green Marsyangdi valley to dry Muktinath, with a rest day in Manang.',
  },
  {
    title: 'Gosaikunda Lake Trek', routeId: 'gosaikunda', operatorId: 'laligurans', rupees: 14500,
    extraKinds: ['permits', 'meals', 'transport'], scenes: ['tarn', 'forest', 'lodge'],
    description: 'A steep pilgrim trail to the sacred lakes above Dhunche. It gains height quickly, so the guide keeps the pace slow.',
  },
  {
    title: 'Phoksundo Lake Trek', routeId: 'phoksundo-lake', operatorId: 'farwest', rupees: 44000,
    extraKinds: ['permits', 'meals', 'flights'], scenes: ['tarn', 'desert', 'village'],
    description: 'Walk up the Suli Gad to a deep blue lake and the Bon village of Ringmo, passing one of the country’s highest waterfalls.',
  },
  {
    title: 'Tilicho Lake Trek', routeId: 'tilicho-lake', operatorId: 'fishtail', rupees: 26000,
    extraKinds: ['permits', 'meals', 'transport'], scenes: ['tarn', 'peaks', 'lodge'],
    description: 'A side valley from Manang leads across scree slopes to a lake at nearly 5,000 metres, under a wall of ice.',
  },
  {
    title: 'Makalu Base Camp Trek', routeId: 'makalu-base-camp', operatorId: 'purba', rupees: 56000,
    extraKinds: ['porter', 'permits', 'meals', 'flights'], scenes: ['peaks', 'forest', 'tarn'],
    description: 'Cross the Shipton La into the Barun valley, among granite cliffs and waterfalls, to stand below the world’s fifth highest peak.',
  },
  {
    title: 'Kanchenjunga North Base Camp', routeId: 'kanchenjunga-north', operatorId: 'purba', rupees: 76000,
    extraKinds: ['porter', 'permits', 'meals', 'transport'], scenes: ['forest', 'peaks', 'village'],
    description: 'A long, remote walk in the far east, from cardamom farms to the glacier at Pangpema. For people who have trekked before.',
  },
  {
    title: 'Everest on a Budget', routeId: 'everest-base-camp', operatorId: 'laligurans', rupees: 58000,
    extraKinds: ['permits', 'flights'], scenes: ['lodge', 'peaks', 'tarn'],
    description: 'The full route to base camp with a guide, flights and beds arranged. You carry your own pack and pay for meals as you go.',
  },
  {
    title: 'Langtang Comfort Trek', routeId: 'langtang-valley', operatorId: 'khumbu', rupees: 26000,
    extraKinds: ['porter', 'permits', 'meals', 'transport'], scenes: ['forest', 'lodge', 'peaks'],
    description: 'Langtang by private jeep, with a porter for every two walkers and the warmest rooms in each village.',
  },
];
