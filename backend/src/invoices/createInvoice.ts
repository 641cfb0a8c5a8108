import { formatInvoiceNumber, type Booking, type Invoice, type PaymentKind } from '@goreto/core';
import type { Transaction } from 'firebase-admin/firestore';
import type { Context } from '../context';
import { readRecords } from '../database/readRecords';
import { deriveId } from '../security/hashes';

function getOperatorPrefix(operatorId: string): string {
  return deriveId(operatorId).slice(0, 6).toUpperCase();
}

/** Takes the operator's next number in the payment's own transaction, so numbers have no gaps. Reads, then writes. */
export async function createInvoice(
  context: Context,
  transaction: Transaction,
  booking: Booking,
  kind: PaymentKind,
): Promise<Invoice> {
  const { invoiceCounters, invoices, operators } = context.collections;
  const { operatorId, travellerId, reference, startDate, travellers, balanceDueDate } = booking;
  const { pricePaisa, discountPaisa, totalPaisa, paidPaisa } = booking;
  const [counter, operator] = await readRecords(transaction, [
    invoiceCounters.doc(operatorId),
    operators.doc(operatorId),
  ]);
  const sequence = (counter?.lastSequence ?? 0) + 1;
  const id = `${booking.id}_${kind}`;
  const invoice: Invoice = {
    id,
    kind,
    operatorId,
    travellerId,
    reference,
    startDate,
    travellers,
    balanceDueDate,
    pricePaisa,
    discountPaisa,
    totalPaisa,
    paidPaisa,
    bookingId: booking.id,
    number: formatInvoiceNumber(getOperatorPrefix(operatorId), sequence),
    pdfKey: `invoice_${id}`,
    issuedAt: context.clock.now(),
    title: booking.trip.title,
    paymentPaisa: kind === 'deposit' ? booking.depositPaisa : booking.balancePaisa,
    buyer: { name: booking.travellerName, phone: booking.contactPhone },
    seller: {
      name: booking.trip.operatorName,
      phone: booking.trip.operatorPhone,
      registrationNo: operator?.registrationNo ?? '',
      pan: operator?.pan ?? '',
    },
  };
  transaction.set(invoiceCounters.doc(operatorId), { lastSequence: sequence });
  transaction.create(invoices.doc(id), invoice);
  return invoice;
}
