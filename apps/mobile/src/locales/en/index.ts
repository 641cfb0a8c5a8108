import { sharedCatalogue } from '@goreto/core/locales/en';
import { account } from './account';
import { admin } from './admin';
import { bookingForm, bookings, guests, price } from './bookings';
import { common, format, navigation, noticeList } from './common';
import { departures, home, listings } from './listings';
import { myDepartures, myListings, wizard } from './myListings';
import { operator, uploads, verification } from './operator';
import { search } from './search';

export const catalogue = {
  ...sharedCatalogue,
  account,
  admin,
  bookingForm,
  bookings,
  common,
  departures,
  format,
  guests,
  home,
  listings,
  myDepartures,
  myListings,
  navigation,
  noticeList,
  operator,
  price,
  search,
  uploads,
  verification,
  wizard,
};
