import { randomUUID } from 'node:crypto';
import { createContext } from '@goreto/backend/context';
import { deliverNotice } from '@goreto/backend/notices/deliverNotice';
import { runSweeps } from '@goreto/backend/runSweeps';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { onTestFinished } from 'vitest';
import { Scenario } from '../../dev/sample/Scenario';
import { readStackConfig } from '../../dev/stack/environment';
import { MailOutbox, PushOutbox, SmsOutbox } from '../../dev/standIns/outboxes';
import { StandInWallet } from '../../dev/standIns/wallet';
import { recordIndexUsage } from './indexUsage';

/** 1 March 2027, 10:00 in Nepal. */
const START_TIME = Date.parse('2027-03-01T04:15:00Z');

/** The backend in this process, on an empty emulator project, with a clock that moves only when told. */
export function createTestBackend(serviceOverrides = {}) {
  // Throws outside a stack, where the SDK would look for a real project.
  readStackConfig();
  const projectId = `demo-${randomUUID().slice(-12)}`;
  const app = initializeApp({ projectId }, projectId);
  onTestFinished(async () => {
    await recordIndexUsage(projectId);
    await deleteApp(app);
  });

  let currentTime = START_TIME;
  const clock = { now: () => currentTime };
  const standIns = {
    wallet: new StandInWallet(clock, 'https://wallet.test'),
    sms: new SmsOutbox(),
    push: new PushOutbox(),
    mail: new MailOutbox(),
  };
  const settings = {
    functionsUrl: 'https://functions.test',
    appLinkPrefix: 'goreto://',
    hashKey: 'test',
  };
  const context = createContext(app, { clock, settings, ...standIns, ...serviceOverrides });

  return Object.assign(new Scenario(context, standIns.wallet), standIns, {
    projectId,
    setTime(time) {
      currentTime = time;
    },
    advanceTime(durationMs) {
      currentTime += durationMs;
    },
    /** Does the notice trigger's work, since no functions serve this project. */
    async deliverNotices() {
      for (const { id } of await this.listRecords('notices')) await deliverNotice(context, id);
    },
    runSweeps: () => runSweeps(context),
    async runSweepsAt(time) {
      currentTime = time;
      await runSweeps(context);
    },
  });
}
