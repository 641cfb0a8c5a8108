import { FirebaseAuthError } from 'firebase-admin/auth';

export function isMissingAccountError(error: unknown): boolean {
  return error instanceof FirebaseAuthError && error.code === 'auth/user-not-found';
}
