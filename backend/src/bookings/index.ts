import { issueInvoice } from '../invoices/issueInvoice';
import { confirmBooking, declineBooking } from './answerBooking';
import { cancelAsOperator, cancelAsTraveller } from './cancelBooking';
import { createBooking } from './createBooking';
import { setGuests } from './setGuests';

export const bookingHandlers = {
  'bookings.create': createBooking,
  'bookings.confirm': confirmBooking,
  'bookings.decline': declineBooking,
  'bookings.cancel': cancelAsTraveller,
  'bookings.cancelAsOperator': cancelAsOperator,
  'bookings.setGuests': setGuests,
  'bookings.issueInvoice': issueInvoice,
};
