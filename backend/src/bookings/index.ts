import { confirmBooking, declineBooking } from './answerBooking';
import { createBooking } from './createBooking';

export const bookingHandlers = {
  'bookings.create': createBooking,
  'bookings.confirm': confirmBooking,
  'bookings.decline': declineBooking,
};
