import type { Voucher } from '@goreto/core';
import { useLiveList } from '../../data/useLiveQuery';
import { useUser } from '../../stores/session';

/** The user's unused vouchers, newest first. */
export function useVouchers(): Voucher[] {
  const userId = useUser().id;
  return (
    useLiveList<Voucher>(['vouchers'], (client, ...page) =>
      client.rewards.watchVouchers({ userId, bookingId: null }, ...page),
    ).data ?? []
  );
}
