import type { Handler } from '../actions/types';

export const savePermitFee: Handler<'staff.savePermitFee'> = async (
  context,
  { permitFeeId: id, fees, ...fields },
) => {
  await context.collections.permitFees.doc(id).set({ ...fields, id, feesPaisa: fees });
};

export const deletePermitFee: Handler<'staff.deletePermitFee'> = async (
  context,
  { permitFeeId },
) => {
  await context.collections.permitFees.doc(permitFeeId).delete();
};
