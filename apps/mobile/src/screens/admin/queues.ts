import type { DeletionRequest, Operator, Report } from '@goreto/core';
import type { ListResource } from '../../data/resource';
import { useLiveList } from '../../data/useLiveQuery';

export function useSubmissions(): ListResource<Operator> {
  return useLiveList(['submissions'], (client, ...page) =>
    client.operators.watchSubmissions(...page),
  );
}

export function useReports(): ListResource<Report> {
  return useLiveList(['reports'], (client, ...page) => client.moderation.watchReports({}, ...page));
}

export function useDeletionRequests(): ListResource<DeletionRequest> {
  return useLiveList(['deletionRequests'], (client, ...page) =>
    client.moderation.watchDeletionRequests(...page),
  );
}
