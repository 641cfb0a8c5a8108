import { ActionError } from '@goreto/core';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { requireRecord } from '../database/readRecords';

/** Another operator's record is reported as missing. */
export async function requireOperatorRecord<Data extends { operatorId: string }>(
  reference: DocumentReference<Data>,
  operatorId: string,
  transaction?: Transaction,
): Promise<Data> {
  const record = await requireRecord(reference, transaction);
  if (record.operatorId !== operatorId) throw new ActionError('not_found');
  return record;
}
