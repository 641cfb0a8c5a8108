export * from './features';
export * from './filters';
export * from './parseSearchText';
export * from './searchListings';
export * from './searchTerms';
