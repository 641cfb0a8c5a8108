import { getStatement } from '../ledger/getStatement';
import {
  approveSubmission,
  previewRevocation,
  rejectSubmission,
  revokeOperator,
} from './decisions';
import { submitVerification } from './submitVerification';

export const operatorHandlers = {
  'account.submitVerification': submitVerification,
  'account.getStatement': getStatement,
  'staff.approveSubmission': approveSubmission,
  'staff.rejectSubmission': rejectSubmission,
  'staff.previewRevocation': previewRevocation,
  'staff.revokeOperator': revokeOperator,
};
