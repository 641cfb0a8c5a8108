import type { ErrorCode } from '../../errors';

export const errors = {
  unreachable: 'Goreto can’t be reached. Check your connection and try again.',
  internal: 'Something went wrong on our side. Please try again.',
  unauthenticated: 'Your sign-in has ended. Please sign in again.',
  forbidden: 'This account isn’t allowed to do that.',
  not_found: 'We couldn’t find that. It may have been removed.',
  invalid_input: 'That doesn’t look right. Please check it.',
  rate_limited: 'That’s the limit for now. Try again in {{count}} minutes.',
  rate_limited_one: 'That’s the limit for now. Try again in a minute.',
  service_unavailable: 'This service isn’t available right now.',
  service_unavailable_sms: 'Sign-in by phone isn’t available right now. Use Google instead.',
  service_unavailable_wallet:
    'Payments aren’t available right now, so nothing was booked or charged.',
  required: 'Please fill this in.',
  text_too_long: 'This is too long. Please shorten it.',
  phone_invalid:
    'Enter a full phone number, such as 984 1234567. Outside Nepal, start with + and the country code.',

  code_malformed: 'The code has 6 digits.',
  code_wrong: 'That code is wrong. You have {{count}} tries left.',
  code_wrong_one: 'That code is wrong. You have 1 try left.',
  code_expired: 'That code has expired. Ask for a new one.',
  code_attempts_exhausted: 'Too many wrong tries. Ask for a new code.',
  sms_failed: 'We couldn’t send a text to that number. Check it and try again.',
  sign_in_refused: 'Sign-in was refused. Try again, or use the other way to sign in.',
  referral_unknown: 'We don’t know that referral code. Correct it, or leave it empty.',

  departure_required: 'Choose a date.',
  travellers_out_of_range: 'A booking is for 1 to 20 people.',
  listing_unavailable: 'This listing is no longer on sale.',
  sales_closed: 'Booking has closed for this date. Choose another.',
  sold_out: 'Only {{count}} places are left on this date.',
  sold_out_one: 'Only 1 place is left on this date.',
  sold_out_zero: 'This date is sold out. Choose another.',
  price_changed:
    'The price has changed. The total is now {{totalPaisa, money}}. Nothing was booked; check it and try again.',
  deposit_changed:
    'The amount to pay now has changed to {{depositPaisa, money}}. Nothing was booked; check it and try again.',
  own_listing: 'This is your own listing.',
  hold_exists: 'You already have an unpaid booking for this date. Pay for it or cancel it first.',
  too_many_holds: 'You have {{limit}} unpaid bookings. Pay for one or cancel one first.',
  too_many_lapsed_holds: 'Too many of your bookings went unpaid today. Try again tomorrow.',
  status_conflict: 'This booking has changed, so that is no longer possible.',

  nothing_to_pay: 'There is nothing to pay on this booking now.',
  too_many_attempts: 'Too many payments were tried on this booking. Contact Goreto for help.',
  wallet_unavailable: 'The wallet isn’t answering. You weren’t charged. Try again shortly.',
  below_wallet_minimum: 'The wallet can’t take a payment under {{minPaymentPaisa, money}}.',
} satisfies Record<ErrorCode, string> & Record<string, string>;
