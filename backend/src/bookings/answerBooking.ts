import type { Handler } from '../actions/types';
import { changeBooking } from './changeBooking';

export const confirmBooking: Handler<'bookings.confirm'> = (context, input, operator) =>
  changeBooking(context, { ...input, event: 'operator_confirmed', operatorId: operator.id });

export const declineBooking: Handler<'bookings.decline'> = (context, input, operator) =>
  changeBooking(context, { ...input, event: 'operator_declined', operatorId: operator.id });
