import type { Role } from '@goreto/core';
import type { IconName } from '../components';
import type { Tone } from '../theme';
import type { PageName } from './routes';

export const DRAWER_ITEMS = {
  Verification: { icon: 'shield-checkmark', tone: 'green' },
  Earnings: { icon: 'wallet', tone: 'orange' },
} satisfies Partial<Record<PageName, { icon: IconName; tone: Tone }>>;

export const DRAWER_ITEMS_BY_ROLE: Record<Role, (keyof typeof DRAWER_ITEMS)[]> = {
  traveller: [],
  operator: ['Verification', 'Earnings'],
  admin: [],
};
