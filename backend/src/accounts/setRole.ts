import type { Role } from '@goreto/core';
import type { Context } from '../context';

/** The claim is set first, because the app refreshes its token when it sees the record change. */
export async function setRole(
  { auth, collections }: Pick<Context, 'auth' | 'collections'>,
  userId: string,
  role: Role,
): Promise<void> {
  await auth.setCustomUserClaims(userId, { role });
  await collections.users.doc(userId).update({ role });
}
