import type { NotificationToggles } from '../accounts/records';
import type { EpochMs } from '../dates/durations';
import { declareType } from '../declareType';
import type { notices } from '../locales/en/notices';

type NoticeTexts = typeof notices;

export type NoticeKey = {
  [Group in keyof NoticeTexts]: `${Group}.${keyof NoticeTexts[Group] & string}`;
}[keyof NoticeTexts];

export type DeliveryChannel = 'push' | 'mail';

/** Stored as a key and its values, so that it follows the reader's language. Values hold no personal data. */
export interface Notice {
  id: string;
  userId: string;
  key: NoticeKey;
  values: Record<string, string | number | null>;
  /** The in-app path of its subject. */
  link: string;
  /** The toggle that governs its push, or null for a notice that is always pushed. */
  topic: keyof NotificationToggles | null;
  pendingChannels: DeliveryChannel[];
  isRead: boolean;
  createdAt: EpochMs;
}

export const noticeCollections = { notices: declareType<Notice>() };
