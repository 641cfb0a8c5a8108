import { checkPayment } from './checkPayment';
import { startPayment } from './startPayment';

export const paymentHandlers = {
  'bookings.startPayment': startPayment,
  'bookings.checkPayment': checkPayment,
};
