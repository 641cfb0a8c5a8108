import { WALLET_RETURN_PATH } from '@goreto/core';
import escapeHtml from 'escape-html';
import type { HttpHandler } from '../HttpHandler';
import { logFailure } from '../logFailure';
import { lookUpPayment } from './lookUpPayment';
import { parseWalletPath } from './walletUrls';

function renderAutoSubmitForm(url: string, fields: Record<string, string>): string {
  const inputs = Object.entries(fields).map(
    ([name, value]) =>
      `<input type="hidden" name="${escapeHtml(name)}" value="${escapeHtml(value)}">`,
  );
  return `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1"><title>Goreto</title>
<form method="post" action="${escapeHtml(url)}">${inputs.join('')}<button>Continue to your wallet</button></form>
<script>document.querySelector('button').click()</script>`;
}

/**
 * Serves `/pay/<paymentId>`, which forwards the payer to the wallet, and `/return/<paymentId>`,
 * which prompts a lookup and forwards the payer to the app. The query string is never read.
 */
export const serveWalletRequest: HttpHandler = async (context, request, response) => {
  const route = parseWalletPath(request.path);
  const payment = route && (await context.collections.payments.doc(route.paymentId).get()).data();
  if (!route || !payment) {
    response.sendStatus(404);
    return;
  }
  response.set('Cache-Control', 'no-store');

  const { redirect } = payment;
  if (route.step === 'pay' && payment.state === 'initiated' && redirect) {
    if (redirect.method === 'GET') response.redirect(303, redirect.url);
    else response.type('html').send(renderAutoSubmitForm(redirect.url, redirect.fields));
    return;
  }
  // The payer returns to the app even when this fails; the sweep repeats the lookup.
  await lookUpPayment(context, payment).catch((error: unknown) =>
    logFailure('wallet.return', error, { paymentId: payment.id }),
  );
  response.redirect(
    303,
    `${context.settings.appLinkPrefix}${WALLET_RETURN_PATH}${payment.bookingId}`,
  );
};
