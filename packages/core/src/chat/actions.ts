import * as z from 'zod';
import { declareType } from '../declareType';
import { defineActions } from '../defineAction';
import { idField, reasonField } from '../fields';

const threadSchema = z.object({ threadId: idField });

export const chatActions = defineActions({
  'account.openThread': {
    access: 'user',
    input: () => z.union([z.object({ bookingId: idField }), z.object({ listingId: idField })]),
    output: declareType<{ threadId: string }>(),
  },
  'account.markThreadRead': {
    access: 'authenticated',
    input: () => threadSchema,
    output: declareType<void>(),
  },
  'account.setThreadBlocked': {
    access: 'authenticated',
    input: () => threadSchema.extend({ isBlocked: z.boolean() }),
    output: declareType<void>(),
  },
  'account.reportThread': {
    access: 'authenticated',
    input: () => threadSchema.extend({ reason: reasonField }),
    output: declareType<void>(),
  },
});
