import type { QueueName } from '../data/queues';

export const SECTION_GROUPS = [
  { name: 'today', sections: ['overview'] },
  { name: 'queues', sections: ['verification', 'reviews', 'deletions', 'attention'] },
  { name: 'marketplace', sections: ['bookings', 'operators'] },
  { name: 'administration', sections: ['rewards', 'permits', 'audit'] },
] as const;

export const SECTION_NAMES = SECTION_GROUPS.flatMap(({ sections }) => sections);
export type SectionName = (typeof SECTION_NAMES)[number];

export const SECTION_BY_QUEUE: Record<QueueName, SectionName> = {
  operators: 'verification',
  reports: 'reviews',
  deletionRequests: 'deletions',
  problems: 'attention',
  refunds: 'attention',
  payments: 'attention',
};

export function getSectionUrl(name: SectionName, parameters?: Record<string, string>): string {
  const path = name === 'overview' ? '/' : `/${name}/`;
  return parameters ? `${path}?${new URLSearchParams(parameters)}` : path;
}
