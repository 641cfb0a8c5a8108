import * as z from 'zod';
import { declareType } from '../declareType';
import { defineActions } from '../defineAction';
import { createParagraphField, idField, reasonField } from '../fields';
import { MAX_REVIEW_LENGTH } from './records';

const reviewSchema = z.object({ reviewId: idField });

export const reviewActions = defineActions({
  'catalogue.saveReview': {
    access: 'user',
    input: () =>
      z.object({
        bookingId: idField,
        rating: z.int('rating_required').min(1).max(5),
        text: z.string().trim().max(MAX_REVIEW_LENGTH, 'text_too_long'),
      }),
    output: declareType<void>(),
  },
  'catalogue.replyToReview': {
    access: 'operator',
    input: () => reviewSchema.extend({ reply: createParagraphField(MAX_REVIEW_LENGTH) }),
    output: declareType<void>(),
  },
  'catalogue.reportReview': {
    access: 'user',
    input: () => reviewSchema.extend({ reason: reasonField }),
    output: declareType<void>(),
  },
  'staff.hideReview': {
    access: 'admin',
    input: () => reviewSchema.extend({ reason: reasonField }),
    output: declareType<void>(),
  },
  'staff.unhideReview': { access: 'admin', input: () => reviewSchema, output: declareType<void>() },
  'staff.closeReport': {
    access: 'admin',
    input: () => z.object({ reportId: idField }),
    output: declareType<void>(),
  },
});
