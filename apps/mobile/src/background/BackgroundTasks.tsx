import type { ReactNode } from 'react';
import { BadgeCounters } from './BadgeCounters';
import { usePushMessages } from './usePushMessages';

/** Work that runs while a user is signed in, whatever screen is open. */
export function BackgroundTasks(): ReactNode {
  usePushMessages();
  return <BadgeCounters />;
}
