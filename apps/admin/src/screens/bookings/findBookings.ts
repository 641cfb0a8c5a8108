import type { GoretoClient } from '@goreto/client';
import { parsePhone, splitWords, type Booking } from '@goreto/core';

const INVOICE_NUMBER_PATTERN = /^([\dA-F]{6})(\d+)$/;
const INVOICE_SEQUENCE_LENGTH = 5;

/** Ignores case, spaces and dashes, and the leading zeros of an invoice's sequence number. */
export function findBookings(
  client: GoretoClient,
  text: string,
  maxCount: number,
): Promise<Booking[]> {
  const reference = splitWords(text).join('').toUpperCase();
  const [, prefix, sequence] = INVOICE_NUMBER_PATTERN.exec(reference) ?? [];
  const invoiceNumber = sequence
    ? `${prefix}-${sequence.padStart(INVOICE_SEQUENCE_LENGTH, '0')}`
    : null;
  return client.staff.findBookings({ reference, invoiceNumber, phone: parsePhone(text) }, maxCount);
}
