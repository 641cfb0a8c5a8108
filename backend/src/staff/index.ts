import { recordPayout } from '../ledger/recordPayout';
import { cancelAsAdmin, unpublishListing } from './interventions';
import { getOverview } from './getOverview';
import { deletePermitFee, savePermitFee } from './permitFees';
import { dismissProblem, reportProblem, upholdProblem } from './problems';
import { dismissPayment, lookUpStuckPayment, recordManualRefund, retryRefund } from './stuckMoney';

export const staffHandlers = {
  'bookings.reportProblem': reportProblem,
  'staff.getOverview': getOverview,
  'staff.upholdProblem': upholdProblem,
  'staff.dismissProblem': dismissProblem,
  'staff.cancelBooking': cancelAsAdmin,
  'staff.lookUpPayment': lookUpStuckPayment,
  'staff.dismissPayment': dismissPayment,
  'staff.retryRefund': retryRefund,
  'staff.recordManualRefund': recordManualRefund,
  'staff.recordPayout': recordPayout,
  'staff.unpublishListing': unpublishListing,
  'staff.savePermitFee': savePermitFee,
  'staff.deletePermitFee': deletePermitFee,
};
