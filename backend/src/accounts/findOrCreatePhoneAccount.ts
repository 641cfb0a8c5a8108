import type { Auth } from 'firebase-admin/auth';
import { isMissingAccountError } from './isMissingAccountError';

/** Returns the id of the Auth account that signs in with `phoneNumber`. */
export async function findOrCreatePhoneAccount(auth: Auth, phoneNumber: string): Promise<string> {
  try {
    return (await auth.getUserByPhoneNumber(phoneNumber)).uid;
  } catch (error) {
    if (!isMissingAccountError(error)) throw error;
    return (await auth.createUser({ phoneNumber })).uid;
  }
}
