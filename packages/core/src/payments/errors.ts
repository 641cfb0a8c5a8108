export const PAYMENT_ERROR_CODES = [
  'nothing_to_pay',
  'too_many_attempts',
  'wallet_unavailable',
  'below_wallet_minimum',
  'transfer_recorded',
] as const;
