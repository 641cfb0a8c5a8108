import { ActionError } from '@goreto/core';
import type { Handler } from '../actions/types';
import { requireRecord } from '../database/readRecords';
import { readFileInfos, saveFile } from '../files/fileStore';
import { createSignedUrl } from '../files/signedUrls';
import { renderInvoice } from './renderInvoice';

/** Renders and stores the PDF on first use, and returns an expiring link to it. */
export const issueInvoice: Handler<'bookings.issueInvoice'> = async (
  context,
  { invoiceId },
  user,
) => {
  const invoice = await requireRecord(context.collections.invoices.doc(invoiceId));
  const isEntitled =
    [invoice.travellerId, invoice.operatorId].includes(user.id) || user.role === 'admin';
  if (!isEntitled) throw new ActionError('not_found');

  const [storedFile] = await readFileInfos(context, [invoice.pdfKey]);
  if (!storedFile) {
    const bytes = await renderInvoice(invoice);
    await saveFile(context, invoice.pdfKey, {
      ownerId: invoice.travellerId,
      namedUserIds: [invoice.operatorId],
      contentType: 'application/pdf',
      isPublic: false,
      bytes,
    });
  }
  return { url: createSignedUrl(context, invoice.pdfKey) };
};
