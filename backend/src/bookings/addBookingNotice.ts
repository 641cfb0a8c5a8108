import type { Booking, NoticeKey } from '@goreto/core';
import type { Transaction } from 'firebase-admin/firestore';
import type { Context } from '../context';
import { addNotice } from '../notices/addNotice';

type BookingNoticeKey = Exclude<NoticeKey, `account.${string}`>;

const RECEIPT_KEYS: BookingNoticeKey[] = ['traveller.deposit_covered', 'traveller.balance_covered'];

/** Notifies the side of `booking` that the key's prefix names. */
export function addBookingNotice(
  context: Context,
  transaction: Transaction,
  booking: Booking,
  key: BookingNoticeKey,
  refundPaisa = 0,
): void {
  const {
    reference,
    startDate,
    travellers,
    depositPaisa,
    balancePaisa,
    paidPaisa,
    answerBy,
    payBy,
  } = booking;
  addNotice(context, transaction, {
    userId: key.startsWith('traveller.') ? booking.travellerId : booking.operatorId,
    key,
    link: `bookings/${booking.id}`,
    topic: 'bookings',
    pendingChannels: RECEIPT_KEYS.includes(key) ? ['push', 'mail'] : ['push'],
    values: {
      reference,
      startDate,
      travellers,
      depositPaisa,
      balancePaisa,
      paidPaisa,
      refundPaisa,
      answerBy,
      payBy,
      title: booking.trip.title,
      unpaidPaisa: booking.totalPaisa - paidPaisa,
      invoiceNumber: booking.invoices.at(-1)?.number ?? null,
    },
  });
}
