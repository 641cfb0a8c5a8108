import { completeDeletion, requestDeletion, withdrawDeletion } from './requests';

export const deletionHandlers = {
  'account.requestDeletion': requestDeletion,
  'account.withdrawDeletion': withdrawDeletion,
  'staff.completeDeletion': completeDeletion,
};
