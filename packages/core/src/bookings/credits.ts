import type { Booking, PaymentShare } from './records';

export function creditBooking(booking: Booking, credit: PaymentShare): Booking {
  return {
    ...booking,
    paidPaisa: booking.paidPaisa + credit.amountPaisa,
    credits: [...booking.credits, credit],
  };
}

/** Takes `refundPaisa` from the newest credits first, so a balance refund leaves the deposit whole. */
export function debitBooking(
  booking: Booking,
  refundPaisa: number,
): { booking: Booking; refunds: PaymentShare[] } {
  const paidPaisa = booking.paidPaisa - refundPaisa;
  const credits: PaymentShare[] = [];
  const refunds: PaymentShare[] = [];
  let remainingPaisa = paidPaisa;
  for (const { paymentId, amountPaisa } of booking.credits) {
    const keptPaisa = Math.min(amountPaisa, remainingPaisa);
    remainingPaisa -= keptPaisa;
    if (keptPaisa > 0) credits.push({ paymentId, amountPaisa: keptPaisa });
    if (keptPaisa < amountPaisa) refunds.push({ paymentId, amountPaisa: amountPaisa - keptPaisa });
  }
  const refundedPaisa = booking.refundedPaisa + refundPaisa;
  return { booking: { ...booking, paidPaisa, refundedPaisa, credits }, refunds };
}
