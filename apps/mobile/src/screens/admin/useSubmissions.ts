import type { Operator } from '@goreto/core';
import type { ListResource } from '../../data/resource';
import { useLiveList } from '../../data/useLiveQuery';

export function useSubmissions(): ListResource<Operator> {
  return useLiveList(['submissions'], (client, ...page) =>
    client.operators.watchSubmissions(...page),
  );
}
