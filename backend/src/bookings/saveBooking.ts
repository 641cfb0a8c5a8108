import { buildLedgerEntry, type Booking } from '@goreto/core';
import type { Transaction } from 'firebase-admin/firestore';
import type { Context } from '../context';

/** Writes the booking together with its entry in the operator's ledger. */
export function saveBooking(
  { collections }: Context,
  transaction: Transaction,
  booking: Booking,
): void {
  transaction.set(collections.bookings.doc(booking.id), booking);
  const ledgerEntry = buildLedgerEntry(booking);
  if (ledgerEntry.collectedPaisa > 0)
    transaction.set(collections.ledgerEntries.doc(booking.id), ledgerEntry);
}
