import { addCalendarDays, toNepalDate, type NepalDate } from '../dates/nepalDate';
import { ActionError } from '../errors';

export const MAX_TRAVELLERS = 20;
export const DEPOSIT_PERCENT = 20;
export const BALANCE_DUE_DAYS = 7;

export interface QuoteRequest {
  pricePaisa: number;
  travellers: number;
  startDate: NepalDate;
  now: Date;
  discountPaisa?: number;
}

export interface Quote {
  grossPaisa: number;
  /** The part of the requested discount that applies. */
  discountPaisa: number;
  totalPaisa: number;
  depositPaisa: number;
  balancePaisa: number;
  balanceDueDate: NepalDate;
}

function calculateDeposit(amountPaisa: number): number {
  return Math.round((amountPaisa * DEPOSIT_PERCENT) / 100);
}

export function quoteBooking(request: QuoteRequest): Quote {
  const { pricePaisa, travellers, startDate, now, discountPaisa = 0 } = request;
  if (!Number.isInteger(travellers) || travellers < 1 || travellers > MAX_TRAVELLERS) {
    throw new ActionError('travellers_out_of_range', { field: 'travellers' });
  }
  const grossPaisa = pricePaisa * travellers;
  const totalPaisa = Math.max(grossPaisa - discountPaisa, calculateDeposit(grossPaisa));
  const balanceDueDate = addCalendarDays(startDate, -BALANCE_DUE_DAYS);
  const isShortNotice = balanceDueDate < toNepalDate(now.getTime());
  const depositPaisa = isShortNotice ? totalPaisa : calculateDeposit(totalPaisa);
  return {
    grossPaisa,
    discountPaisa: grossPaisa - totalPaisa,
    totalPaisa,
    depositPaisa,
    balancePaisa: totalPaisa - depositPaisa,
    balanceDueDate,
  };
}
