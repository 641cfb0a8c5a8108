import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import {
  formatBothCalendars,
  formatPhone,
  formatRupees,
  MARK_SHAPES,
  toNepalDate,
  type Invoice,
} from '@goreto/core';
import { drawText } from './drawText';

type Document = PDFKit.PDFDocument;

const GREEN = '#1B7D2C';
const TINT = '#E7F6EC';
const GREY = '#5F6673';
const FULL_COLUMN = { x: 48, width: 499 };
const LEFT_COLUMN = { x: 48, width: 235 };
const RIGHT_COLUMN = { x: 312, width: 235 };
const AMOUNT_COLUMN = { x: 415, width: 120, align: 'right' } as const;

function drawHeading(document: Document, invoice: Invoice): number {
  document.rect(0, 0, document.page.width, 8).fill(GREEN);
  document.save().translate(48, 40).scale(0.7).lineJoin('round').lineCap('round');
  for (const { d, fill, stroke, strokeWidth } of MARK_SHAPES) {
    if (fill !== 'none') document.path(d).fill(fill);
    if (stroke !== 'none') document.path(d).lineWidth(strokeWidth).stroke(stroke);
  }
  document.restore();
  drawText(document, 'Goreto', 45, {
    x: 100,
    width: 150,
    size: 26,
    isBold: true,
    color: '#004E38',
  });

  const column = { x: 260, width: 287, align: 'right' } as const;
  let y = drawText(document, 'Booking invoice and receipt', 42, {
    ...column,
    size: 15,
    isBold: true,
  });
  y = drawText(document, `Invoice ${invoice.number}`, y, {
    ...column,
    size: 11,
    isBold: true,
    color: GREEN,
  });
  y = drawText(document, `Issued ${formatBothCalendars(toNepalDate(invoice.issuedAt))}`, y, {
    ...column,
    color: GREY,
  });
  return drawText(document, `Booking ${invoice.reference}`, y, { ...column, color: GREY });
}

function drawParties(document: Document, { seller, buyer }: Invoice, top: number): number {
  function drawParty(
    column: typeof LEFT_COLUMN,
    label: string,
    name: string,
    lines: string[],
  ): number {
    let y = drawText(document, label, top, { ...column, size: 9, isBold: true, color: GREEN });
    y = drawText(document, name || 'Deleted account', y + 2, { ...column, size: 12, isBold: true });
    for (const line of lines) y = drawText(document, line, y, { ...column, color: GREY });
    return y;
  }
  const sellerLines = [
    seller.registrationNo && `Registration ${seller.registrationNo}`,
    seller.pan && `PAN ${seller.pan}`,
    formatPhone(seller.phone),
  ];
  return Math.max(
    drawParty(LEFT_COLUMN, 'OPERATOR', seller.name, sellerLines),
    drawParty(RIGHT_COLUMN, 'TRAVELLER', buyer.name, [formatPhone(buyer.phone)]),
  );
}

function drawTripLine(document: Document, invoice: Invoice, top: number): number {
  const itemColumn = { x: 60, width: 340 };
  document.roundedRect(FULL_COLUMN.x, top, FULL_COLUMN.width, 26, 6).fill(TINT);
  drawText(document, 'Trip', top + 6, { ...itemColumn, isBold: true });
  drawText(document, 'Amount', top + 6, { ...AMOUNT_COLUMN, isBold: true });
  drawText(document, formatRupees(invoice.pricePaisa * invoice.travellers), top + 38, {
    ...AMOUNT_COLUMN,
    size: 11,
  });
  let y = drawText(document, invoice.title, top + 38, { ...itemColumn, size: 11, isBold: true });
  y = drawText(document, `Starts ${formatBothCalendars(invoice.startDate)}`, y, {
    ...itemColumn,
    color: GREY,
  });
  y = drawText(
    document,
    `${invoice.travellers} × ${formatRupees(invoice.pricePaisa)} per person`,
    y,
    { ...itemColumn, color: GREY },
  );
  document.rect(FULL_COLUMN.x, y + 12, FULL_COLUMN.width, 0.7).fill('#E6E8EC');
  return y + 12;
}

function drawTotals(document: Document, invoice: Invoice, top: number): void {
  const duePaisa = invoice.totalPaisa - invoice.paidPaisa;
  const isPaidAtOnce = invoice.paymentPaisa === invoice.totalPaisa;
  const rows = [
    ...(invoice.discountPaisa > 0
      ? [{ label: 'Reward', amountPaisa: -invoice.discountPaisa, isBold: false }]
      : []),
    { label: 'Total', amountPaisa: invoice.totalPaisa, isBold: true },
    {
      label: isPaidAtOnce ? 'This payment' : `This payment (${invoice.kind})`,
      amountPaisa: invoice.paymentPaisa,
      isBold: false,
    },
    { label: 'Amount paid so far', amountPaisa: invoice.paidPaisa, isBold: false },
    { label: 'Still due', amountPaisa: duePaisa, isBold: true },
  ];
  let y = top;
  for (const { label, amountPaisa, isBold } of rows) {
    drawText(document, label, y, { x: 280, width: 150, size: 11, isBold });
    y =
      drawText(document, formatRupees(amountPaisa), y, { ...AMOUNT_COLUMN, size: 11, isBold }) + 6;
  }
  const status =
    duePaisa === 0
      ? 'Paid in full. Thank you.'
      : `The balance is due by ${formatBothCalendars(invoice.balanceDueDate)}.`;
  document.roundedRect(FULL_COLUMN.x, y + 16, FULL_COLUMN.width, 40, 8).fill(TINT);
  drawText(document, status, y + 28, { x: 60, width: 475, size: 11, isBold: true, color: GREEN });
}

function resolveFont(style: string): string {
  return createRequire(import.meta.url).resolve(
    `@expo-google-fonts/noto-sans-devanagari/${style}/NotoSansDevanagari_${style}.ttf`,
  );
}

export async function renderInvoice(invoice: Invoice): Promise<Buffer> {
  // Loaded on first use, to keep it out of every function's cold start.
  const { default: PdfDocument } = await import('pdfkit');
  const document = new PdfDocument({
    size: 'A4',
    margin: 24,
    info: { Title: `Invoice ${invoice.number}` },
  });
  document
    .registerFont('regular', resolveFont('400Regular'))
    .registerFont('bold', resolveFont('700Bold'));

  let y = drawHeading(document, invoice);
  y = drawParties(document, invoice, y + 32);
  y = drawTripLine(document, invoice, y + 28);
  drawTotals(document, invoice, y + 14);
  const footer =
    'This is a booking invoice and receipt issued through Goreto. It is not a VAT tax invoice.\nAmounts are in Nepalese rupees. Dates in brackets are Bikram Sambat.';
  drawText(document, footer, 770, { ...FULL_COLUMN, size: 9, color: GREY });
  document.end();
  return buffer(document);
}
