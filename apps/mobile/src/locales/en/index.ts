import { sharedCatalogue } from '@goreto/core/locales/en';
import { account } from './account';
import { bookingForm, bookings, price } from './bookings';
import { common, format, navigation } from './common';
import { departures, home, listings } from './listings';
import { search } from './search';

export const catalogue = {
  ...sharedCatalogue,
  account,
  bookingForm,
  bookings,
  common,
  departures,
  format,
  home,
  listings,
  navigation,
  price,
  search,
};
