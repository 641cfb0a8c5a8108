import { hideReview, reportReview, unhideReview } from './moderation';
import { closeReport } from './reports';
import { replyToReview, saveReview } from './saveReview';

export const reviewHandlers = {
  'catalogue.saveReview': saveReview,
  'catalogue.replyToReview': replyToReview,
  'catalogue.reportReview': reportReview,
  'staff.hideReview': hideReview,
  'staff.unhideReview': unhideReview,
  'staff.closeReport': closeReport,
};
