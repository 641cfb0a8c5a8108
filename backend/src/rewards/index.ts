import { deleteReward, saveReward } from './editRewards';
import { redeemReward } from './redeemReward';

export const rewardHandlers = {
  'account.redeemReward': redeemReward,
  'staff.saveReward': saveReward,
  'staff.deleteReward': deleteReward,
};
