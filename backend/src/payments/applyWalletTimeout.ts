import { SECOND_MS } from '@goreto/core';

/** `startPayment` makes up to two wallet calls within a callable's 60 seconds. */
const WALLET_TIMEOUT_MS = 20 * SECOND_MS;

/** Rejects when `call` does not settle in time. One hung call would otherwise stall every sweep. */
export function applyWalletTimeout<Result>(call: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeoutError = Object.assign(
      new Error(`The wallet gave no answer in ${WALLET_TIMEOUT_MS} ms`),
      { code: 'WALLET_TIMEOUT' },
    );
    const timer = setTimeout(() => reject(timeoutError), WALLET_TIMEOUT_MS);
    void call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
