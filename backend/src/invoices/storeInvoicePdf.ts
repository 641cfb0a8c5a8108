import { isDeepStrictEqual } from 'node:util';
import type { Invoice } from '@goreto/core';
import type { Context } from '../context';
import { requireRecord } from '../database/readRecords';
import { readFileInfos, saveFile } from '../files/fileStore';
import { logFailure } from '../logFailure';
import { renderInvoice } from './renderInvoice';

async function storeInvoicePdf(context: Context, invoice: Invoice): Promise<void> {
  await saveFile(context, invoice.pdfKey, {
    ownerId: invoice.travellerId,
    namedUserIds: [invoice.operatorId],
    contentType: 'application/pdf',
    isPublic: false,
    bytes: await renderInvoice(invoice),
  });
  // An erasure during the rendering would otherwise leave a name in the file.
  const latest = await requireRecord(context.collections.invoices.doc(invoice.id));
  if (!isDeepStrictEqual(latest, invoice)) await storeInvoicePdf(context, latest);
}

export async function ensureInvoicePdf(context: Context, invoice: Invoice): Promise<void> {
  const [storedFile] = await readFileInfos(context, [invoice.pdfKey]);
  if (!storedFile) await storeInvoicePdf(context, invoice);
}

/** Spares the first download the rendering. A failure is only logged, since a download renders too. */
export async function prerenderInvoicePdf(context: Context, invoiceId: string): Promise<void> {
  try {
    const invoice = await requireRecord(context.collections.invoices.doc(invoiceId));
    await ensureInvoicePdf(context, invoice);
  } catch (error) {
    logFailure('prerenderInvoicePdf', error, { invoiceId });
  }
}
