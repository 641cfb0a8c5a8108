import type { Booking } from '@goreto/core';
import { uniqueBy } from '@goreto/core/startup';
import { limit, orderBy, where, type Firestore } from 'firebase/firestore';
import { fetchRecord, fetchRecords } from '../firestore/fetch';
import { buildQuery, getReference } from '../firestore/references';

interface BookingSearchTerms {
  reference: string;
  invoiceNumber: string | null;
  phone: string | null;
}

/** Its search returns the bookings that match any of the terms. */
export function createBookingSearch(db: Firestore) {
  function findByField(field: keyof Booking, value: string, maxCount: number): Promise<Booking[]> {
    const constraints = [where(field, '==', value), orderBy('createdAt', 'desc'), limit(maxCount)];
    return fetchRecords(buildQuery(db, 'bookings', ...constraints));
  }

  async function findByInvoice(invoiceNumber: string): Promise<Booking[]> {
    const [invoice] = await fetchRecords(
      buildQuery(db, 'invoices', where('number', '==', invoiceNumber), limit(1)),
    );
    const booking = invoice && (await fetchRecord(getReference(db, 'bookings', invoice.bookingId)));
    return booking ? [booking] : [];
  }

  return async function findBookings(
    { reference, invoiceNumber, phone }: BookingSearchTerms,
    maxCount: number,
  ): Promise<Booking[]> {
    const matches = await Promise.all([
      findByField('reference', reference, maxCount),
      invoiceNumber ? findByInvoice(invoiceNumber) : [],
      phone ? findByField('contactPhone', phone, maxCount) : [],
    ]);
    return uniqueBy(matches.flat(), ({ id }) => id);
  };
}
