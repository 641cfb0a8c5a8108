import type { Role } from '@goreto/core';
import type { IconName } from '../components';

export type TabName = 'Home' | 'Trips' | 'IncomingBookings';

interface TabDefinition {
  path: string;
  icon: IconName;
  activeIcon: IconName;
}

export const TABS: Record<TabName, TabDefinition> = {
  Home: { path: 'home', icon: 'home-outline', activeIcon: 'home' },
  Trips: { path: 'trips', icon: 'ticket-outline', activeIcon: 'ticket' },
  IncomingBookings: { path: 'operator/bookings', icon: 'calendar-outline', activeIcon: 'calendar' },
};

export const TABS_BY_ROLE: Record<Role, TabName[]> = {
  traveller: ['Home', 'Trips'],
  operator: ['IncomingBookings'],
  admin: ['Home', 'Trips'],
};
