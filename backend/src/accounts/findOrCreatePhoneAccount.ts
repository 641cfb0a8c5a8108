import { FirebaseAuthError, type Auth } from 'firebase-admin/auth';

/** Returns the id of the Auth account that signs in with `phoneNumber`. */
export async function findOrCreatePhoneAccount(auth: Auth, phoneNumber: string): Promise<string> {
  try {
    return (await auth.getUserByPhoneNumber(phoneNumber)).uid;
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
    return (await auth.createUser({ phoneNumber })).uid;
  }
}
