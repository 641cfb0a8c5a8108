import type { Category, RegionId } from '@goreto/core';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { TabName } from './tabs';

/** The pages that are pushed over the tabs. */
export type PageParams = {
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
  Search: undefined;
  SearchResults:
    { text?: string; category?: Category; region?: RegionId; routeId?: string } | undefined;
  Compare: undefined;
  Wishlist: undefined;
  PriceAlerts: undefined;
  Thread: { threadId: string };
  ListingReviews: { listingId: string };
  WriteReview: { bookingId: string };
  OperatorReviews: undefined;
  Rewards: undefined;
  Assistant: undefined;
  TripPlanner: undefined;
  TripPlan: { planId: string };
  TrekAdvisor: undefined;
  Budget: { listingId?: string; planId?: string } | undefined;
  TripPack: { bookingId: string };
  Profile: undefined;
  Deletion: undefined;
  Help: undefined;
  Terms: undefined;
  Privacy: undefined;
};

export type PageName = keyof PageParams;

/** Each page's link path. Notices and shared links open these. */
export const PAGE_PATHS: Record<PageName, string> = {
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
  Search: 'search',
  SearchResults: 'results',
  Compare: 'compare',
  Wishlist: 'wishlist',
  PriceAlerts: 'price-alerts',
  Thread: 'threads/:threadId',
  ListingReviews: 'listings/:listingId/reviews',
  WriteReview: 'bookings/:bookingId/review',
  OperatorReviews: 'operator/reviews',
  Rewards: 'rewards',
  Assistant: 'plan/assistant',
  TripPlanner: 'plan/new',
  TripPlan: 'plans/:planId',
  TrekAdvisor: 'plan/advisor',
  Budget: 'plan/budget',
  TripPack: 'bookings/:bookingId/pack',
  Profile: 'profile',
  Deletion: 'profile/deletion',
  Help: 'help',
  Terms: 'help/terms',
  Privacy: 'help/privacy',
};

export type TabParams = Record<TabName, undefined>;
export type DrawerParams = { Tabs: NavigatorScreenParams<TabParams> };
export type RootParams = PageParams & { Main: NavigatorScreenParams<DrawerParams> };

export type PageProps<Name extends PageName> = NativeStackScreenProps<RootParams, Name>;
