import type { Handler } from '../actions/types';

// A voucher copies its reward, so neither of these changes one that is already held.

export const saveReward: Handler<'staff.saveReward'> = async (
  context,
  { rewardId: id, title, costPoints, discount },
) => {
  await context.collections.rewards.doc(id).set({ id, title, costPoints, discountPaisa: discount });
};

export const deleteReward: Handler<'staff.deleteReward'> = async (context, { rewardId }) => {
  await context.collections.rewards.doc(rewardId).delete();
};
