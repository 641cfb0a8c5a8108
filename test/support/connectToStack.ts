import { randomUUID } from 'node:crypto';
import { createContext } from '@goreto/backend/context';
import { initializeApp } from 'firebase-admin/app';
import { createDevServices } from '../../dev/functions/createDevServices';
import { Scenario } from '../../dev/sample/Scenario';
import { seedData, type DataSet } from '../../dev/sample/seedData';
import { createRpcClient } from '../../dev/server/createRpcClient';
import { getUrls, PROJECT_ID } from '../../dev/stack/addresses';
import { readStackConfig } from '../../dev/stack/environment';
import { fetchFromEmulator } from './fetchFromEmulator';
import { recordIndexUsage } from './indexUsage';

async function deleteResource(url: string) {
  const response = await fetchFromEmulator(url, { method: 'DELETE' });
  if (!response.ok) throw new Error(`DELETE ${url} failed: ${await response.text()}`);
}

/** The project that the deployed functions serve, with the dev server's stand-ins. */
export function connectToStack() {
  const config = readStackConfig();
  const urls = getUrls(config.basePort);
  const standIns = createRpcClient(urls.panel);
  const context = createContext(
    initializeApp({ projectId: PROJECT_ID }, randomUUID()),
    createDevServices(config),
  );

  return Object.assign(new Scenario(context, standIns.wallet), {
    urls,
    standIns,
    async resetData(dataSet: DataSet) {
      await recordIndexUsage(PROJECT_ID);
      const projectPath = `emulator/v1/projects/${PROJECT_ID}`;
      await deleteResource(`${urls.firestore}/${projectPath}/databases/(default)/documents`);
      await deleteResource(`${urls.auth}/${projectPath}/accounts`);
      await seedData(context, dataSet);
    },
    /** Returns a link that opens `pageUrl` signed in as `userId`. */
    async createLoginUrl(pageUrl: string, userId: string) {
      const url = new URL(pageUrl);
      url.searchParams.set('loginToken', await context.auth.createCustomToken(userId));
      return url.href;
    },

    async readSignInCode(phone: string) {
      const [message] = await standIns.sms.listEntries(phone);
      return message?.text.match(/\d{6}/)?.[0];
    },
  });
}
