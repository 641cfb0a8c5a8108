import type { ListingFilter } from '@goreto/client';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { TabName } from './tabs';

/** The pages that are pushed over the tabs. */
export type PageParams = {
  PlaceSearch: undefined;
  Browse: ListingFilter | undefined;
  ListingDetail: { listingId: string };
  BookingForm: { listingId: string; departureId?: string };
  BookingDetail: { bookingId: string };
  Guests: { bookingId: string };
  Notices: undefined;
  Verification: undefined;
  Earnings: undefined;
  OperatorProfile: { operatorId: string };
  ListingWizard: { listingId: string } | undefined;
  ManageListing: { listingId: string };
  AddDepartures: { listingId: string };
  ManageDeparture: { departureId: string };
  OperatorReview: { operatorId: string };
};

export type PageName = keyof PageParams;

/** Each page's link path. Notices and shared links open these. */
export const PAGE_PATHS: Record<PageName, string> = {
  PlaceSearch: 'search',
  Browse: 'browse',
  ListingDetail: 'listings/:listingId',
  BookingForm: 'listings/:listingId/book',
  BookingDetail: 'bookings/:bookingId',
  Guests: 'bookings/:bookingId/guests',
  Notices: 'notices',
  Verification: 'verification',
  Earnings: 'operator/earnings',
  OperatorProfile: 'operators/:operatorId',
  ListingWizard: 'operator/edit-listing',
  ManageListing: 'operator/listings/:listingId',
  AddDepartures: 'operator/listings/:listingId/add-dates',
  ManageDeparture: 'operator/departures/:departureId',
  OperatorReview: 'admin/operators/:operatorId',
};

export type TabParams = Record<TabName, undefined>;
export type DrawerParams = { Tabs: NavigatorScreenParams<TabParams> };
export type RootParams = PageParams & { Main: NavigatorScreenParams<DrawerParams> };

export type PageProps<Name extends PageName> = NativeStackScreenProps<RootParams, Name>;
