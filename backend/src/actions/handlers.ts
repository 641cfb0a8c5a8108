import { accountHandlers } from '../accounts';
import { bookingHandlers } from '../bookings';
import { fileHandlers } from '../files';
import { listingHandlers } from '../listings';
import { operatorHandlers } from '../operators';
import { paymentHandlers } from '../payments';
import type { Handlers } from './types';

export const HANDLERS: Handlers = {
  ...accountHandlers,
  ...bookingHandlers,
  ...fileHandlers,
  ...listingHandlers,
  ...operatorHandlers,
  ...paymentHandlers,
};
