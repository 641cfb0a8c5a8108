import type { Review } from '@goreto/core';
import type { ListResource } from '../../data/resource';
import { useLiveList } from '../../data/useLiveQuery';

export function useReviews(filter: Partial<Review>): ListResource<Review> {
  return useLiveList(['reviews', filter], (client, ...page) =>
    client.moderation.watchReviews(filter, ...page),
  );
}
