import type { Listing, NepalDate } from '@goreto/core';

export function hasOpenDates({ lastOpenDates }: Listing, today: NepalDate): boolean {
  return lastOpenDates.some((date) => date >= today);
}
