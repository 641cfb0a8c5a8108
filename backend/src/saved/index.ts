import { removePriceAlert, setPriceAlert } from './priceAlerts';
import { joinWaitlist, leaveWaitlist } from './waitlist';

export const savedHandlers = {
  'catalogue.setPriceAlert': setPriceAlert,
  'catalogue.removePriceAlert': removePriceAlert,
  'bookings.joinWaitlist': joinWaitlist,
  'bookings.leaveWaitlist': leaveWaitlist,
};
