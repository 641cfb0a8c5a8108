import type { Role } from '@goreto/core';
import type { IconName } from '../components';

interface TabDefinition {
  path: string;
  icon: IconName;
  activeIcon: IconName;
}

export const TABS = {
  Home: { path: 'home', icon: 'home-outline', activeIcon: 'home' },
  Explore: { path: 'explore', icon: 'compass-outline', activeIcon: 'compass' },
  Plan: { path: 'plan', icon: 'sparkles-outline', activeIcon: 'sparkles' },
  Trips: { path: 'trips', icon: 'ticket-outline', activeIcon: 'ticket' },
  Messages: { path: 'messages', icon: 'chatbubbles-outline', activeIcon: 'chatbubbles' },
  OperatorHome: { path: 'operator', icon: 'home-outline', activeIcon: 'home' },
  MyListings: { path: 'operator/listings', icon: 'albums-outline', activeIcon: 'albums' },
  IncomingBookings: { path: 'operator/bookings', icon: 'calendar-outline', activeIcon: 'calendar' },
  Inbox: { path: 'operator/inbox', icon: 'chatbubbles-outline', activeIcon: 'chatbubbles' },
  VerificationQueue: {
    path: 'admin/verification',
    icon: 'shield-checkmark-outline',
    activeIcon: 'shield-checkmark',
  },
  Moderation: { path: 'admin/reviews', icon: 'star-outline', activeIcon: 'star' },
  DeletionRequests: { path: 'admin/deletions', icon: 'trash-outline', activeIcon: 'trash' },
} satisfies Record<string, TabDefinition>;

export type TabName = keyof typeof TABS;

export const TABS_BY_ROLE: Record<Role, TabName[]> = {
  traveller: ['Home', 'Explore', 'Plan', 'Trips', 'Messages'],
  operator: ['OperatorHome', 'MyListings', 'IncomingBookings', 'Inbox'],
  admin: ['VerificationQueue', 'Moderation', 'DeletionRequests'],
};
