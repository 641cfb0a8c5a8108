export * from './actions';
export * from './applyBookingEvent';
export * from './bookingTable';
export * from './buildBooking';
export * from './credits';
export * from './getAmountDue';
export * from './quoteBooking';
