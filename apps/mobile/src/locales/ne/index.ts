import { sharedCatalogue } from '@goreto/core/locales/ne';
import type { catalogue as englishCatalogue } from '../en';
import { account, deletion, profile } from './account';
import { admin } from './admin';
import { bookingForm, bookings, guests, price } from './bookings';
import { common, format, navigation, noticeList } from './common';
import { help } from './help';
import { departures, home, listings } from './listings';
import { ascent, tripPack, weather } from './mountains';
import { myDepartures, myListings, wizard } from './myListings';
import { operator, uploads, verification } from './operator';
import { advisor, assistant, budget, planner } from './planning';
import { alerts, compare, waitlist, wishlist } from './saved';
import { search } from './search';
import { chat, problems, reviews, rewards } from './social';

/** Model-translated from `../en`. */
export const catalogue: typeof englishCatalogue = {
  ...sharedCatalogue,
  account,
  admin,
  advisor,
  alerts,
  ascent,
  assistant,
  bookingForm,
  bookings,
  budget,
  chat,
  common,
  compare,
  deletion,
  departures,
  format,
  guests,
  help,
  home,
  listings,
  myDepartures,
  myListings,
  navigation,
  noticeList,
  operator,
  planner,
  price,
  problems,
  profile,
  reviews,
  rewards,
  search,
  tripPack,
  uploads,
  verification,
  waitlist,
  weather,
  wishlist,
  wizard,
};
