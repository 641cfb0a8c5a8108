import * as z from 'zod';
import type { ErrorCode } from './errors';
import { parseRupees } from './money/parseRupees';
import { collapseWhitespace } from './text/normalizeText';
import { parsePhone } from './text/parsePhone';

export const MAX_REASON_LENGTH = 500;
/** One crore rupees. */
const MAX_AMOUNT_PAISA = 1_000_000_000;

/** A Firestore document id. The character set excludes path separators and reserved ids. */
export const idField = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/);

/** A text field that `parse` converts to a clean value, or rejects with `errorCode`. */
export function createParsedField<Value>(
  parse: (text: string) => Value | null,
  errorCode: ErrorCode,
): z.ZodType<Value, string> {
  return z.string(errorCode).transform((text, context) => {
    const value = parse(text);
    if (value !== null) return value;
    context.addIssue({ code: 'custom', message: errorCode });
    return z.NEVER;
  });
}

/** Required single-line text, with stray whitespace removed. */
export function createLineField(maxLength: number): z.ZodString {
  return z
    .string('required')
    .overwrite(collapseWhitespace)
    .min(1, 'required')
    .max(maxLength, 'text_too_long');
}

/** Required multi-line text. */
export function createParagraphField(maxLength: number): z.ZodString {
  return z.string('required').trim().min(1, 'required').max(maxLength, 'text_too_long');
}

export const phoneField = createParsedField(parsePhone, 'phone_invalid');
export const reasonField = createParagraphField(MAX_REASON_LENGTH);
export const dateField = z.iso.date('date_required');

/** Text such as `Rs. 45,000` or `60k`, parsed to paisa. */
export const rupeesField = createParsedField(parseRupees, 'amount_unclear').refine(
  (amountPaisa) => amountPaisa <= MAX_AMOUNT_PAISA,
  'amount_too_large',
);
export const positiveRupeesField = rupeesField.refine(
  (amountPaisa) => amountPaisa > 0,
  'amount_zero',
);
