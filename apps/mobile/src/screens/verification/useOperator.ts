import type { Operator } from '@goreto/core';
import type { Resource } from '../../data/resource';
import { useLiveRecord } from '../../data/useLiveQuery';

/** The data is null for a user who has not applied. */
export function useOperator(operatorId: string): Resource<Operator | null> {
  return useLiveRecord('operator', operatorId, (client) => client.operators.watchOperator);
}
