export * from './actions';
export * from './buildItinerary';
export * from './calculateBudget';
export * from './checkAscent';
export * from './rankTreks';
export * from './records';
export * from './resolveFollowUp';
export * from './listPackingItems';
