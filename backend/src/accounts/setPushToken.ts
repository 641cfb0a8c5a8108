import type { Handler } from '../actions/types';

/** A phone's token belongs to one user, so it is taken from whoever used the phone before. */
export const setPushToken: Handler<'account.setPushToken'> = async (
  context,
  { pushToken },
  user,
) => {
  const { users } = context.collections;
  if (user.pushToken === pushToken) return;
  await context.db.runTransaction(async (transaction) => {
    const holders = pushToken
      ? (await transaction.get(users.where('pushToken', '==', pushToken).limit(1))).docs
      : [];
    for (const holder of holders) transaction.update(holder.ref, { pushToken: null });
    transaction.update(users.doc(user.id), { pushToken });
  });
};
