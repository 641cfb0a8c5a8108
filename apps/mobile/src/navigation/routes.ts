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
};

export type PageName = keyof PageParams;

/** Each page's link path. Notices and shared links open these. */
export const PAGE_PATHS: Record<PageName, string> = {
  PlaceSearch: 'search',
  Browse: 'browse',
  ListingDetail: 'listings/:listingId',
  BookingForm: 'listings/:listingId/book',
  BookingDetail: 'bookings/:bookingId',
};

export type TabParams = Record<TabName, undefined>;
export type DrawerParams = { Tabs: NavigatorScreenParams<TabParams> };
export type RootParams = PageParams & { Main: NavigatorScreenParams<DrawerParams> };

export type PageProps<Name extends PageName> = NativeStackScreenProps<RootParams, Name>;
