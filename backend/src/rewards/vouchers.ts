import { ActionError, type BookingChange, type Voucher } from '@goreto/core';
import type { Transaction } from 'firebase-admin/firestore';
import type { Context } from '../context';

export async function findAvailableVoucher(
  context: Context,
  transaction: Transaction,
  voucherId: string,
  userId: string,
): Promise<Voucher | null> {
  const voucher = (await transaction.get(context.collections.vouchers.doc(voucherId))).data();
  return voucher?.userId === userId && voucher.bookingId === null ? voucher : null;
}

export async function requireAvailableVoucher(
  ...parameters: Parameters<typeof findAvailableVoucher>
): Promise<Voucher> {
  const voucher = await findAvailableVoucher(...parameters);
  if (!voucher) throw new ActionError('voucher_unavailable');
  return voucher;
}

export function setVoucherBooking(
  context: Context,
  transaction: Transaction,
  voucherId: string,
  bookingId: string | null,
): void {
  transaction.update(context.collections.vouchers.doc(voucherId), { bookingId });
}

/** Returns the voucher with the seats when no money was kept, and takes it again with them. */
export function updateVoucher(
  context: Context,
  transaction: Transaction,
  { after, seatDelta }: BookingChange,
): void {
  if (!after.voucherId) return;
  if (seatDelta > 0) setVoucherBooking(context, transaction, after.voucherId, after.id);
  if (seatDelta < 0 && after.paidPaisa === 0)
    setVoucherBooking(context, transaction, after.voucherId, null);
}
