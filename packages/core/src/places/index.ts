export * from './findPlaces';
export * from './knownRoutes';
export * from './regionCentres';
export * from './gateways';
