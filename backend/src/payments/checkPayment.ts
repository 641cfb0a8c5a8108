import { ActionError } from '@goreto/core';
import type { Handler } from '../actions/types';
import { requireRecord } from '../database/readRecords';
import { lookUpPayment } from './lookUpPayment';

export const checkPayment: Handler<'bookings.checkPayment'> = async (context, input, caller) => {
  const payment = await requireRecord(context.collections.payments.doc(input.paymentId));
  if (payment.travellerId !== caller.id) throw new ActionError('not_found');
  return lookUpPayment(context, payment);
};
