import type { NoticeKey } from '@goreto/core';
import type { IconName } from '../../components';
import type { Tone } from '../../theme';

type NoticeEvent = NoticeKey extends `${string}.${infer Event}` ? Event : never;

interface NoticeStyle {
  icon: IconName;
  tone: Tone;
}

const PAYMENT: NoticeStyle = { icon: 'wallet', tone: 'blue' };
const APPROVAL: NoticeStyle = { icon: 'checkmark-circle', tone: 'green' };
const CANCELLATION: NoticeStyle = { icon: 'close-circle', tone: 'red' };
const WARNING: NoticeStyle = { icon: 'alert-circle', tone: 'orange' };
const DEADLINE: NoticeStyle = { icon: 'alarm', tone: 'orange' };
const REFUND: NoticeStyle = { icon: 'arrow-undo', tone: 'blue' };
const REWARD: NoticeStyle = { icon: 'gift', tone: 'purple' };

const STYLES_BY_EVENT: Partial<Record<NoticeEvent, NoticeStyle>> = {
  deposit_covered: PAYMENT,
  balance_covered: PAYMENT,
  payout_recorded: PAYMENT,
  operator_confirmed: APPROVAL,
  verification_approved: APPROVAL,
  operator_declined: CANCELLATION,
  answer_timed_out: CANCELLATION,
  balance_overdue: CANCELLATION,
  traveller_cancelled: CANCELLATION,
  operator_cancelled: CANCELLATION,
  admin_cancelled: CANCELLATION,
  verification_rejected: CANCELLATION,
  payment_refused: WARNING,
  problem_reported: WARNING,
  problem_dismissed: WARNING,
  listing_unpublished: WARNING,
  hold_expired: DEADLINE,
  balance_reminder: DEADLINE,
  deletion_warning: DEADLINE,
  problem_upheld: REFUND,
  payment_not_owed: REFUND,
  refund_sent: REFUND,
  points_earned: REWARD,
  referral_earned: REWARD,
  trip_completed: { icon: 'flag', tone: 'purple' },
  review_received: { icon: 'star', tone: 'orange' },
  price_dropped: { icon: 'trending-down', tone: 'orange' },
  seats_free: { icon: 'ticket', tone: 'green' },
};

export function getNoticeStyle(key: NoticeKey): NoticeStyle {
  return (
    STYLES_BY_EVENT[key.split('.')[1] as NoticeEvent] ?? { icon: 'notifications', tone: 'green' }
  );
}
