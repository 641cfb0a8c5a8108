import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Context } from '@goreto/backend/context';
import { runSweeps } from '@goreto/backend/runSweeps';
import { Scenario } from '../sample/Scenario';
import { getUrls } from '../stack/addresses';
import { addCleanup } from '../stack/cleanup';
import type { StackConfig } from '../stack/environment';
import { createMovableClock } from '../standIns/clock';
import { StandInModel } from '../standIns/model/StandInModel';
import { MailOutbox, PushOutbox, SmsOutbox } from '../standIns/outboxes';
import { StandInWallet, type WalletEntry } from '../standIns/wallet';
import type { DevEvent } from './events';

/** Loads the wallet's books, and saves them on exit together with the emulators' data. */
function openWalletBooks(directory: string): Map<string, WalletEntry> {
  const booksPath = path.join(directory, 'wallet.json');
  const entries = new Map<string, WalletEntry>(
    existsSync(booksPath) ? JSON.parse(readFileSync(booksPath, 'utf8')) : [],
  );
  addCleanup(() => writeFileSync(booksPath, JSON.stringify([...entries])));
  return entries;
}

/** The stand-ins and controls that the dev server exposes to the functions, the panel and tests. */
export function createDevApi(
  config: StackConfig,
  context: Context,
  broadcast: (event: DevEvent) => void,
) {
  const clock = createMovableClock(config.directory);
  const payPageUrl = `${getUrls(config.basePort, config.publicHost).panel}/wallet`;
  const wallet = new StandInWallet(clock, payPageUrl, openWalletBooks(config.directory));
  return {
    wallet,
    scenario: new Scenario(context, wallet),
    sms: new SmsOutbox(),
    model: new StandInModel(),
    mail: new MailOutbox(),
    push: new PushOutbox(async (message) => {
      const user = (await context.collections.users.doc(message.userId).get()).data();
      broadcast({ type: 'push', pushToken: user?.pushToken ?? null, message });
    }),
    clock: {
      now: clock.now,
      getOffsetMs: clock.getOffsetMs,
      async advance(durationMs: number): Promise<void> {
        clock.advance(durationMs);
        broadcast({ type: 'clock', offsetMs: clock.getOffsetMs() });
        await runSweeps(context);
      },
    },
  };
}

export type DevApi = ReturnType<typeof createDevApi>;
