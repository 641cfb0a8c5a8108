import * as z from 'zod';
import { declareType } from '../declareType';
import { defineActions } from '../defineAction';
import { createLineField, createParsedField, idField, positiveRupeesField } from '../fields';
import { parseCount } from '../text/parseMeasures';
import type { Voucher } from './records';

export const rewardActions = defineActions({
  'account.redeemReward': {
    access: 'authenticated',
    input: () => z.object({ rewardId: idField, requestId: idField }),
    output: declareType<Voucher>(),
  },
  'staff.saveReward': {
    access: 'admin',
    input: () =>
      z.object({
        rewardId: idField,
        title: createLineField(60),
        costPoints: createParsedField((text) => parseCount(text) || null, 'count_invalid'),
        discount: positiveRupeesField,
      }),
    output: declareType<void>(),
  },
  'staff.deleteReward': {
    access: 'admin',
    input: () => z.object({ rewardId: idField }),
    output: declareType<void>(),
  },
});
