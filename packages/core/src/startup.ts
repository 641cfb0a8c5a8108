// The subset of core that the first screen needs. Nothing here may import zod or libphonenumber-js.
export * from './bookings/records';
export * from './collections';
export * from './dates/nepalDate';
export * from './dates/durations';
export * from './dates/formatDate';
export * from './i18n/configureI18n';
export * from './endpoints';
export * from './requireSetting';
export * from './errors';
export * from './listings/records';
export * from './money/formatRupees';
export * from './places/regions';
export * from './files/photoUrl';
export * from './markShapes';
export * from './dates/formatBikramSambat';
export * from './collectionUtils';
