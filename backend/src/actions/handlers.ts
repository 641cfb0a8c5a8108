import { accountHandlers } from '../accounts';
import { bookingHandlers } from '../bookings';
import { chatHandlers } from '../chat';
import { deletionHandlers } from '../deletion';
import { fileHandlers } from '../files';
import { listingHandlers } from '../listings';
import { operatorHandlers } from '../operators';
import { paymentHandlers } from '../payments';
import { planningHandlers } from '../planning';
import { reviewHandlers } from '../reviews';
import { rewardHandlers } from '../rewards';
import { savedHandlers } from '../saved';
import { staffHandlers } from '../staff';
import type { Handlers } from './types';

export const HANDLERS: Handlers = {
  ...accountHandlers,
  ...bookingHandlers,
  ...chatHandlers,
  ...deletionHandlers,
  ...fileHandlers,
  ...listingHandlers,
  ...operatorHandlers,
  ...paymentHandlers,
  ...planningHandlers,
  ...reviewHandlers,
  ...rewardHandlers,
  ...savedHandlers,
  ...staffHandlers,
};
