import type { Role } from '@goreto/core';
import type { IconName } from '../components';

export type TabName =
  'Home' | 'Trips' | 'OperatorHome' | 'MyListings' | 'IncomingBookings' | 'VerificationQueue';

interface TabDefinition {
  path: string;
  icon: IconName;
  activeIcon: IconName;
}

export const TABS: Record<TabName, TabDefinition> = {
  Home: { path: 'home', icon: 'home-outline', activeIcon: 'home' },
  Trips: { path: 'trips', icon: 'ticket-outline', activeIcon: 'ticket' },
  OperatorHome: { path: 'operator', icon: 'home-outline', activeIcon: 'home' },
  MyListings: { path: 'operator/listings', icon: 'albums-outline', activeIcon: 'albums' },
  IncomingBookings: { path: 'operator/bookings', icon: 'calendar-outline', activeIcon: 'calendar' },
  VerificationQueue: {
    path: 'admin/verification',
    icon: 'shield-checkmark-outline',
    activeIcon: 'shield-checkmark',
  },
};

export const TABS_BY_ROLE: Record<Role, TabName[]> = {
  traveller: ['Home', 'Trips'],
  operator: ['OperatorHome', 'MyListings', 'IncomingBookings'],
  admin: ['VerificationQueue'],
};
