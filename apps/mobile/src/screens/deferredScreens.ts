// Every screen but Home. This module loads after the first frame.
export { DrawerMenu } from '../navigation/DrawerMenu';
export { CreateProfileScreen } from './account/CreateProfileScreen';
export { SignInScreen } from './account/SignInScreen';
export { BookingDetailScreen } from './bookings/BookingDetailScreen';
export { BookingFormScreen } from './bookings/BookingFormScreen';
export { IncomingBookingsScreen, TripsScreen } from './bookings/BookingListScreens';
export { BrowseScreen } from './listings/BrowseScreen';
export { ListingDetailScreen } from './listings/ListingDetailScreen';
export { PlaceSearchScreen } from './listings/PlaceSearchScreen';
