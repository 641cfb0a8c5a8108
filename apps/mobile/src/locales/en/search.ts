export const search = {
  title: 'Search',
  placeholder: 'Search places and routes',
  findPlace: 'Find a place',
  noPlaceTitle: 'No such place',
  noPlaceMessage: 'Check the spelling, or try a nearby town.',
};
