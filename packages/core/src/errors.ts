import { ACCOUNT_ERROR_CODES } from './accounts/errors';
import { BOOKING_ERROR_CODES } from './bookings/errors';
import { LISTING_ERROR_CODES } from './listings/errors';
import { PAYMENT_ERROR_CODES } from './payments/errors';
import { PLANNING_ERROR_CODES } from './planning/errors';

const ERROR_CODES = [
  'unreachable',
  'internal',
  'unauthenticated',
  'forbidden',
  'not_found',
  'invalid_input',
  'rate_limited',
  'service_unavailable',
  'required',
  'text_too_long',
  'phone_invalid',
  'amount_unclear',
  'amount_too_large',
  'amount_zero',
  'amount_above_limit',
  'count_invalid',
  'choose_one',
  'date_required',
  'date_in_past',
  'date_too_far',
  'end_before_start',
  'already_settled',
  ...ACCOUNT_ERROR_CODES,
  ...BOOKING_ERROR_CODES,
  ...LISTING_ERROR_CODES,
  ...PAYMENT_ERROR_CODES,
  ...PLANNING_ERROR_CODES,
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];
export type ErrorValues = Record<string, string | number>;

export function isErrorCode(value: unknown): value is ErrorCode {
  return ERROR_CODES.includes(value as ErrorCode);
}

export interface ErrorDetails {
  /** The input field to show the message beside. */
  field?: string;
  /** Interpolated into the translated message. */
  values?: ErrorValues;
}

/** An expected failure. Its code, field and values cross the network unchanged. */
export class ActionError extends Error {
  readonly code: ErrorCode;
  readonly field: string | undefined;
  readonly values: ErrorValues;

  constructor(code: ErrorCode, { field, values = {} }: ErrorDetails = {}) {
    super(code);
    this.name = 'ActionError';
    this.code = code;
    this.field = field;
    this.values = values;
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is ActionError {
  return error instanceof ActionError && error.code === code;
}
