import { ActionError } from '@goreto/core';
import type { Handler } from '../actions/types';
import { requireRecord } from '../database/readRecords';
import { createSignedUrl } from '../files/signedUrls';
import { ensureInvoicePdf } from './storeInvoicePdf';

/** Returns an expiring link to the invoice's PDF. */
export const issueInvoice: Handler<'bookings.issueInvoice'> = async (
  context,
  { invoiceId },
  user,
) => {
  const invoice = await requireRecord(context.collections.invoices.doc(invoiceId));
  const isEntitled =
    [invoice.travellerId, invoice.operatorId].includes(user.id) || user.role === 'admin';
  if (!isEntitled) throw new ActionError('not_found');

  await ensureInvoicePdf(context, invoice);
  return { url: createSignedUrl(context, invoice.pdfKey) };
};
