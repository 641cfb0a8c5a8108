import type { GoretoClient } from '@goreto/client';
import { formatInvoiceNumber, parsePhone, splitWords, type Booking } from '@goreto/core';

const INVOICE_NUMBER_PATTERN = /^([\dA-F]{6})(\d+)$/;

/** Ignores case, spaces and dashes, and the leading zeros of an invoice's sequence number. */
export function findBookings(
  client: GoretoClient,
  text: string,
  maxCount: number,
): Promise<Booking[]> {
  const reference = splitWords(text).join('').toUpperCase();
  const [, prefix, sequence] = INVOICE_NUMBER_PATTERN.exec(reference) ?? [];
  const invoiceNumber = prefix ? formatInvoiceNumber(prefix, Number(sequence)) : null;
  return client.staff.findBookings({ reference, invoiceNumber, phone: parsePhone(text) }, maxCount);
}
