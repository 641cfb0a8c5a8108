import type { Context } from '@goreto/backend/context';
import { BASE_ACCOUNTS, OTHER_OPERATORS } from './accounts';
import { seedAccount } from './seedAccounts';
import { seedCatalogue } from './seedCatalogue';

/** `empty` has only the test logins. */
export type DataSet = 'empty' | 'sample';

export async function seedData(context: Context, dataSet: DataSet): Promise<void> {
  await Promise.all(BASE_ACCOUNTS.map((account) => seedAccount(context, account)));
  if (dataSet === 'empty') return;
  await Promise.all(OTHER_OPERATORS.map((account) => seedAccount(context, account)));
  await seedCatalogue(context);
}
