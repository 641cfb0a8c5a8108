import type { PaymentKind, PaymentRedirect, PaymentState } from '@goreto/core';

export interface PaymentAttempt {
  /** Unique per attempt; letters and digits only. */
  id: string;
  /** Where the wallet sends the payer afterwards, whatever the outcome. */
  returnUrl: string;
}

export interface StartedPayment {
  providerRef: string;
  state: PaymentState;
  redirect: PaymentRedirect;
}

export interface WalletPayment {
  providerRef: string;
  /** The amount passed to `start`. Some wallets need it to find the payment. */
  amountPaisa: number;
}

export type LookupResult =
  /** The link is still open and unpaid. */
  | { state: 'initiated' }
  /** Submitted and undecided. Also the answer for any status that the adapter does not know. */
  | { state: 'pending' }
  /** Final: this payment can never take money. */
  | { state: 'failed' }
  /** Stays `completed` after refunds. */
  | { state: 'completed'; amountPaisa: number; refundedPaisa: number };

export interface WalletLimits {
  minPaymentPaisa: number;
  maxPaymentPaisa: number;
}

/** A wallet adapter. Each method rejects on a timeout or an outage. */
export interface PaymentProvider extends WalletLimits {
  start(
    bookingId: string,
    kind: PaymentKind,
    amountPaisa: number,
    attempt: PaymentAttempt,
  ): Promise<StartedPayment>;
  lookup(payment: WalletPayment): Promise<LookupResult>;
  /** `refused` means that no money moved and a retry will not help. Need not be idempotent. */
  refund(payment: WalletPayment, refundPaisa: number): Promise<{ state: 'done' | 'refused' }>;
}
