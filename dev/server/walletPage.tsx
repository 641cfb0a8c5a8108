import { formatRupees } from '@goreto/core';
import express, { type Router } from 'express';
import type { ReactNode } from 'react';
import type { StandInWallet, WalletEntry } from '../standIns/wallet';
import { renderPage } from './renderPage';

function PayPage({ entry }: { entry: WalletEntry }): ReactNode {
  return (
    <main className="wallet">
      <h1>Test wallet</h1>
      <form method="post">
        <p>Goreto booking {entry.kind}</p>
        <strong>{formatRupees(entry.amountPaisa)}</strong>
        <button name="choice" value="pay" disabled={entry.state !== 'initiated'}>
          Pay now
        </button>
        <button name="choice" value="cancel">
          Cancel payment
        </button>
        <small>No real money moves. The dev panel chooses the outcome.</small>
      </form>
    </main>
  );
}

export function createWalletRouter(wallet: StandInWallet): Router {
  return express
    .Router()
    .get('/:providerRef', ({ params }, response) => {
      response.send(
        renderPage('Test wallet', <PayPage entry={wallet.getEntry(params.providerRef)} />),
      );
    })
    .post('/:providerRef', express.urlencoded(), ({ params, body }, response) => {
      wallet.submitPayment(params.providerRef, body.choice === 'cancel' ? 'fail' : undefined);
      response.redirect(303, wallet.getEntry(params.providerRef).returnUrl);
    });
}
