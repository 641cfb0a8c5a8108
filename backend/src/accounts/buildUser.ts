import type { User } from '@goreto/core';

type RequiredFields = Pick<User, 'id' | 'name' | 'referralCode' | 'createdAt'>;

/** A User record with the defaults of a new traveller. */
export function buildUser(fields: RequiredFields & Partial<User>): User {
  return {
    role: 'traveller',
    phone: null,
    email: null,
    language: 'en',
    notifications: { bookings: true, messages: true, priceAlerts: true },
    pointsBalance: 0,
    referredBy: null,
    pushToken: null,
    deletionRequestedAt: null,
    ...fields,
  };
}
