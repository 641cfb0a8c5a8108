export const wishlist = {
  add: 'Add {{title}} to wishlist',
  remove: 'Remove {{title}} from wishlist',
  full: 'Your wishlist holds {{limit}} listings. Remove one first.',
  withdrawn: 'This listing has been withdrawn',
  emptyTitle: 'Nothing saved yet',
  emptyMessage: 'Tap the heart on any listing to keep it here, even offline.',
};

export const alerts = {
  set: 'Set price alert',
  targetLabel: 'Target price per person (NPR)',
  targetHint: 'It costs {{pricePaisa, money}} now. We tell you once, when it falls to your target.',
  save: 'Save alert',
  saved: 'Price alert saved.',
  target: 'Target {{targetPaisa, money}}',
  active: 'Active',
  inactive: 'Inactive: target reached',
  emptyTitle: 'No price alerts',
  emptyMessage: 'Open a listing and choose Set price alert to hear when it gets cheaper.',
  priceDrop: 'Price drop: down from {{earlierPricePaisa, money}}, its previous lowest in 30 days.',
};

export const waitlist = {
  noRoom: 'Not enough room on this date',
  joined: 'You’re on the waitlist',
  message:
    'The waitlist tells you once when there is room for a party of {{travellers}}. It doesn’t hold places.',
  join: 'Join waitlist',
  leave: 'Leave waitlist',
};

export const compare = {
  add: 'Add to compare',
  open: 'Compare ({{trekCount}})',
  full: 'You can compare up to {{limit}} treks. Remove one in Compare first.',
  emptyTitle: 'Compare treks side by side',
  addAnother: 'Add one more trek',
  emptyMessage: 'Open a trek and choose Add to compare. You can add 2 to 4.',
  findTreks: 'Find treks',
  perDay: 'Price per day',
  rating: 'Rating',
  today: 'Today’s forecast (°C, mm)',
  best: 'best in this row',
  legend:
    'The best in each row: the cheapest, shortest, lowest, gentlest, best rated or most inclusive.',
  inclusion: {
    guide: 'Guide',
    porter: 'Porter',
    permits: 'Permits',
    lodging: 'Beds',
    meals: 'Meals',
    breakfast: 'Breakfast',
    transport: 'Transport',
    flights: 'Flights',
    gear: 'Gear',
  },
};
