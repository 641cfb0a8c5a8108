import type { Context } from '@goreto/backend/context';
import { createRpcClient } from '../server/createRpcClient';
import { getUrls } from '../stack/addresses';
import { readStackConfig } from '../stack/environment';
import { runWithoutTriggers } from '../stack/runWithoutTriggers';
import { BASE_ACCOUNTS, OTHER_OPERATORS } from './accounts';
import { Scenario } from './Scenario';
import { seedAccount } from './seedAccounts';
import { seedBookings } from './seedBookings';
import { seedCatalogue } from './seedCatalogue';
import { seedReviews } from './seedReviews';
import { seedStaffRecords } from './seedStaffRecords';
import { seedThreads } from './seedThreads';

/** `empty` has only the test logins; `catalogue` adds listings; `sample` adds activity on them. */
export type DataSet = 'empty' | 'catalogue' | 'sample';

async function seedActivity(context: Context): Promise<void> {
  const { wallet } = createRpcClient(getUrls(readStackConfig().basePort).panel);
  const today = new Scenario(context, wallet);
  await seedBookings(today);
  await Promise.all([
    seedReviews(today),
    seedThreads(today),
    seedStaffRecords(today),
    today.submitVerification('applicant'),
  ]);
}

export async function seedData(context: Context, dataSet: DataSet): Promise<void> {
  await Promise.all(BASE_ACCOUNTS.map((account) => seedAccount(context, account)));
  if (dataSet === 'empty') return;
  await Promise.all(OTHER_OPERATORS.map((account) => seedAccount(context, account)));
  await seedCatalogue(context);
  if (dataSet === 'sample') await runWithoutTriggers(() => seedActivity(context));
}
