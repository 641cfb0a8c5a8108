export const ACCOUNT_ERROR_CODES = [
  'code_malformed',
  'code_wrong',
  'code_expired',
  'code_attempts_exhausted',
  'sms_failed',
  'sign_in_refused',
  'referral_unknown',
  'pan_invalid',
  'document_required',
  'submission_changed',
] as const;
