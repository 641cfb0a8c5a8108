import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';

/**
 * What the backend assumes of a `PaymentProvider`. `createSubject` returns the adapter, and
 * `pay` and `cancel` functions that act as the payer on a started payment.
 */
export function describeWalletContract(name, createSubject) {
  async function startPayment() {
    const { adapter, pay, cancel } = await createSubject();
    const amountPaisa = adapter.minPaymentPaisa * 3;
    const attempt = {
      id: randomUUID().replaceAll('-', ''),
      returnUrl: 'https://goreto.test/return',
    };
    const started = await adapter.start('booking1', 'deposit', amountPaisa, attempt);
    const payment = { providerRef: started.providerRef, amountPaisa };
    return { adapter, started, payment, pay: () => pay(started), cancel: () => cancel(started) };
  }

  describe(`${name} as a PaymentProvider`, () => {
    test('start says where to send the payer, over HTTPS', async () => {
      const { started } = await startPayment();
      expect(started).toMatchObject({
        state: 'initiated',
        redirect: { url: expect.stringMatching(/^https:/) },
      });
    });

    test('two attempts on one booking have different references', async () => {
      expect((await startPayment()).started.providerRef).not.toBe(
        (await startPayment()).started.providerRef,
      );
    });

    test('an unpaid payment looks up as initiated', async () => {
      const { adapter, payment } = await startPayment();
      expect(await adapter.lookup(payment)).toEqual({ state: 'initiated' });
    });

    test('a paid payment looks up with its amount in paisa', async () => {
      const { adapter, payment, pay } = await startPayment();
      await pay();
      expect(await adapter.lookup(payment)).toEqual({
        state: 'completed',
        amountPaisa: payment.amountPaisa,
        refundedPaisa: 0,
      });
    });

    test('a cancelled payment looks up as failed instead of rejecting', async () => {
      const { adapter, payment, cancel } = await startPayment();
      await cancel();
      expect(await adapter.lookup(payment)).toEqual({ state: 'failed' });
    });

    test.each([1, 3])('a lookup shows exactly what a refund of %i thirds moved', async (thirds) => {
      const { adapter, payment, pay } = await startPayment();
      await pay();
      const refundPaisa = (payment.amountPaisa * thirds) / 3;
      const { state } = await adapter.refund(payment, refundPaisa);
      expect(await adapter.lookup(payment)).toMatchObject({
        state: 'completed',
        refundedPaisa: state === 'done' ? refundPaisa : 0,
      });
    });

    test('a refund of an unpaid payment is refused', async () => {
      const { adapter, payment } = await startPayment();
      expect(await adapter.refund(payment, payment.amountPaisa)).toEqual({ state: 'refused' });
    });
  });
}
