import { ActionError, type Booking } from '@goreto/core';
import type { WalletLimits } from './PaymentProvider';

/** Refuses a booking whose deposit or balance is too small for the wallet to take. */
export function assertPayable({ minPaymentPaisa }: WalletLimits, booking: Booking): void {
  const amounts = [booking.depositPaisa, booking.balancePaisa];
  if (amounts.some((amountPaisa) => amountPaisa > 0 && amountPaisa < minPaymentPaisa)) {
    throw new ActionError('below_wallet_minimum', { values: { minPaymentPaisa } });
  }
}

/** The next part of `duePaisa`: as much as the wallet takes, leaving a payable remainder. */
export function calculateNextPart(limits: WalletLimits, duePaisa: number): number {
  if (duePaisa <= limits.maxPaymentPaisa) return duePaisa;
  return Math.min(limits.maxPaymentPaisa, duePaisa - limits.minPaymentPaisa);
}
