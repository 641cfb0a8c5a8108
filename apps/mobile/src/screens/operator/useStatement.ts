import type { Statement } from '@goreto/core';
import { useFocusEffect } from '@react-navigation/native';
import { queryClient } from '../../data/queryClient';
import type { Resource } from '../../data/resource';
import { useServerQuery } from '../../data/useServerQuery';
import { useUser } from '../../stores/session';

function refreshStatement(): void {
  void queryClient.refetchQueries({ queryKey: ['statement'] }, { cancelRefetch: false });
}

/** Sums cannot be listened to, so they are fetched whenever the screen comes to the front. */
export function useStatement(): Resource<Statement> {
  const operatorId = useUser().id;
  useFocusEffect(refreshStatement);
  return useServerQuery(['statement'], (client) =>
    client.callAction('account.getStatement', { operatorId }),
  );
}
