export * from './findPlaces';
export * from './knownRoutes';
export * from './regionFacts';
export * from './gateways';
