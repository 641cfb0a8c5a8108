import type { Role } from '@goreto/core';
import type { IconName } from '../components';
import type { Tone } from '../theme';
import type { PageName } from './routes';

export const DRAWER_ITEMS = {
  Profile: { icon: 'person', tone: 'green' },
  Wishlist: { icon: 'heart', tone: 'red' },
  PriceAlerts: { icon: 'pricetag', tone: 'orange' },
  Compare: { icon: 'git-compare', tone: 'blue' },
  Rewards: { icon: 'gift', tone: 'purple' },
  Help: { icon: 'help-buoy', tone: 'grey' },
  OperatorReviews: { icon: 'star', tone: 'purple' },
  Verification: { icon: 'shield-checkmark', tone: 'green' },
  Earnings: { icon: 'wallet', tone: 'orange' },
} satisfies Partial<Record<PageName, { icon: IconName; tone: Tone }>>;

export const DRAWER_ITEMS_BY_ROLE: Record<Role, (keyof typeof DRAWER_ITEMS)[]> = {
  traveller: ['Profile', 'Wishlist', 'PriceAlerts', 'Compare', 'Rewards', 'Help'],
  operator: ['Verification', 'Earnings', 'OperatorReviews', 'Profile', 'Help'],
  admin: ['Profile', 'Help'],
};
