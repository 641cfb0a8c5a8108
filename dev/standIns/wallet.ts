import { randomUUID } from 'node:crypto';
import type {
  LookupResult,
  PaymentAttempt,
  PaymentProvider,
  StartedPayment,
  WalletPayment,
} from '@goreto/backend/payments/PaymentProvider';
import { HOUR_MS, type Clock, type EpochMs, type PaymentKind } from '@goreto/core';

/** Khalti's published limits: NPR 10 to NPR 200,000 a payment. */
export const WALLET_LIMITS = { minPaymentPaisa: 1_000, maxPaymentPaisa: 20_000_000 };
const LINK_LIFETIME_MS = HOUR_MS;

export const PAYMENT_MODES = ['complete', 'fail', 'delay', 'outage'] as const;
/** `timeout` sends the money and then fails to answer. */
export const REFUND_MODES = ['complete', 'refuse', 'timeout'] as const;

export interface WalletBehaviour {
  paymentMode: (typeof PAYMENT_MODES)[number];
  refundMode: (typeof REFUND_MODES)[number];
}

export interface WalletEntry extends WalletPayment {
  bookingId: string;
  kind: PaymentKind;
  returnUrl: string;
  state: LookupResult['state'];
  refundedPaisa: number;
  expiresAt: EpochMs;
}

/** A wallet with its own books. Like the real ones it never calls back, and its refunds are not idempotent. */
export class StandInWallet implements PaymentProvider {
  readonly minPaymentPaisa = WALLET_LIMITS.minPaymentPaisa;
  readonly maxPaymentPaisa = WALLET_LIMITS.maxPaymentPaisa;
  behaviour: WalletBehaviour = { paymentMode: 'complete', refundMode: 'complete' };

  constructor(
    private readonly clock: Clock,
    private readonly payPageUrl: string,
    readonly entries = new Map<string, WalletEntry>(),
  ) {}

  async start(
    bookingId: string,
    kind: PaymentKind,
    amountPaisa: number,
    { returnUrl }: PaymentAttempt,
  ): Promise<StartedPayment> {
    this.assertAvailable();
    if (amountPaisa < this.minPaymentPaisa || amountPaisa > this.maxPaymentPaisa) {
      throw new Error(`amountPaisa ${amountPaisa} is outside the wallet's limits`);
    }
    const providerRef = randomUUID();
    const expiresAt = this.clock.now() + LINK_LIFETIME_MS;
    const state = 'initiated';
    this.entries.set(providerRef, {
      providerRef,
      bookingId,
      kind,
      amountPaisa,
      returnUrl,
      state,
      refundedPaisa: 0,
      expiresAt,
    });
    return {
      providerRef,
      state,
      redirect: { method: 'GET', url: `${this.payPageUrl}/${providerRef}` },
    };
  }

  async lookup({ providerRef }: WalletPayment): Promise<LookupResult> {
    this.assertAvailable();
    const { state, amountPaisa, refundedPaisa } = this.getEntry(providerRef);
    return state === 'completed' ? { state, amountPaisa, refundedPaisa } : { state };
  }

  async refund(
    { providerRef }: WalletPayment,
    refundPaisa: number,
  ): Promise<{ state: 'done' | 'refused' }> {
    this.assertAvailable();
    const entry = this.getEntry(providerRef);
    const isRefundable =
      entry.state === 'completed' && entry.refundedPaisa + refundPaisa <= entry.amountPaisa;
    if (!isRefundable || this.behaviour.refundMode === 'refuse') return { state: 'refused' };
    entry.refundedPaisa += refundPaisa;
    if (this.behaviour.refundMode === 'timeout') throw new Error('The refund request timed out');
    return { state: 'done' };
  }

  setBehaviour(behaviour: Partial<WalletBehaviour>): void {
    this.behaviour = { ...this.behaviour, ...behaviour };
  }

  getEntry(providerRef: string): WalletEntry {
    const entry = this.entries.get(providerRef);
    if (!entry) throw new Error(`Unknown providerRef ${providerRef}`);
    if (entry.state === 'initiated' && this.clock.now() >= entry.expiresAt) entry.state = 'failed';
    return entry;
  }

  /** What the payer does on the pay page. */
  submitPayment(providerRef: string, mode = this.behaviour.paymentMode): void {
    const entry = this.getEntry(providerRef);
    const statesByMode = {
      complete: 'completed',
      fail: 'failed',
      delay: 'pending',
      outage: 'initiated',
    } as const;
    if (entry.state === 'initiated') entry.state = statesByMode[mode];
  }

  decideDelayedPayments(state: 'completed' | 'failed'): void {
    for (const entry of this.entries.values()) if (entry.state === 'pending') entry.state = state;
  }

  private assertAvailable(): void {
    if (this.behaviour.paymentMode === 'outage') throw new Error('The wallet is unavailable');
  }
}
