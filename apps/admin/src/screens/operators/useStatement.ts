import type { Statement } from '@goreto/core';
import type { Resource } from '../../data/resource';
import { useServerQuery } from '../../data/useServerQuery';

export function useStatement(operatorId: string): Resource<Statement> {
  return useServerQuery(['statement', operatorId], (client) =>
    client.callAction('account.getStatement', { operatorId }),
  );
}
