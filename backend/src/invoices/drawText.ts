export interface TextStyle {
  x: number;
  width: number;
  size?: number;
  isBold?: boolean;
  color?: string;
  align?: 'left' | 'right';
}

/** pdfkit shapes a word by its first script, so Devanagari next to Latin must be its own run. */
const SCRIPT_RUN_PATTERN = /[\u0900-\u097F][\u0900-\u097F\u200C-\u200D ]*|[^\u0900-\u097F]+/g;

/** Draws wrapped text from `y` down, and returns the y below it. */
export function drawText(
  document: PDFKit.PDFDocument,
  text: string,
  y: number,
  style: TextStyle,
): number {
  const { x, width, size = 10, isBold = false, color = '#111827', align = 'left' } = style;
  document
    .font(isBold ? 'bold' : 'regular')
    .fontSize(size)
    .fillColor(color);
  Object.assign(document, { x, y });
  const runs = text.normalize('NFC').match(SCRIPT_RUN_PATTERN) ?? [];
  runs.forEach((run, index) =>
    document.text(run, { width, align, continued: index < runs.length - 1 }),
  );
  return document.y;
}
