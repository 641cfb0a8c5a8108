export * from './actions';
export * from './getRegistrationKey';
export * from './records';
