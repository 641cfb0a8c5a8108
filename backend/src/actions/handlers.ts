import { accountHandlers } from '../accounts';
import { bookingHandlers } from '../bookings';
import { paymentHandlers } from '../payments';
import type { Handlers } from './types';

export const HANDLERS: Handlers = {
  ...accountHandlers,
  ...bookingHandlers,
  ...paymentHandlers,
};
