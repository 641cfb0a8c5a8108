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
  amount_unclear: 'Enter one amount in rupees, such as 45,000 or 45k.',
  amount_too_large: 'The most that you can enter is NPR 10,000,000.',
  amount_zero: 'Enter an amount above zero.',
  amount_above_limit: 'The most that can be paid is {{limitPaisa, money}}.',
  count_invalid: 'Enter a whole number above zero.',
  choose_one: 'Choose at least one.',
  date_required: 'Choose a date.',
  date_in_past: 'That date has passed.',
  date_too_far: 'Choose a date within the next two years.',
  end_before_start: 'The last day is before the first day.',
  already_settled: 'This has already been settled.',
  phone_invalid:
    'Enter a full phone number, such as 984 1234567. Outside Nepal, start with + and the country code.',

  code_malformed: 'The code has 6 digits.',
  code_wrong: 'That code is wrong. You have {{count}} tries left.',
  code_wrong_one: 'That code is wrong. You have 1 try left.',
  code_expired: 'That code has expired. Ask for a new one.',
  code_attempts_exhausted: 'Too many wrong tries. Ask for a new code.',
  sms_failed: 'We couldn’t send a text to that number. Check it and try again.',
  sign_in_refused: 'Sign-in was refused. Try again, or use the other way to sign in.',
  not_enough_points: 'You don’t have enough points for this reward.',
  too_many_redemptions: 'You can redeem up to {{limit}} rewards a year.',
  deletion_blocked:
    'This user has a live booking or is owed money, or a problem they reported is open, so the request can’t be completed early.',
  pan_invalid: 'A PAN has 9 digits. Leave it empty if you have none.',
  document_required: 'Add a photo of this document.',
  submission_changed:
    'The operator has sent new details since you opened this. Review those instead.',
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
  refund_changed:
    'The amounts have just changed, so nothing was cancelled. Check them and try again.',
  voucher_unavailable: 'That voucher is already in use. Check the new total and try again.',
  problem_not_allowed:
    'A problem can be reported once, from the start of a paid trip until 3 days after it ends.',
  problem_too_early:
    'The booking completes tomorrow. Uphold the report then, or cancel the booking now for a full refund.',
  seats_available: 'There is room on this date now, so you can book it.',
  review_too_early:
    'You can write a review once the booking is completed, the day after it starts.',
  rating_required: 'Choose 1 to 5 stars.',
  status_conflict: 'This booking has changed, so that is no longer possible.',

  verification_required: 'Can’t publish yet: verification required. Your draft is saved.',
  place_required: 'Choose a route or a place.',
  degrees_invalid: 'Enter decimal degrees, such as 27.98.',
  outside_himalaya:
    'That point is outside the Himalayan region. Check that latitude and longitude aren’t swapped.',
  altitude_invalid: 'Enter whole metres up to 8,849, such as 3,440.',
  max_altitude_too_low: 'This is lower than one of the nights on the route.',
  days_out_of_range: 'Enter a number from 1 to 60.',
  price_too_low: 'A price is at least NPR 100.',
  listing_needs_edit:
    'Goreto unpublished this listing. Edit it to fix the problem, then publish it.',
  photo_required: 'A published listing needs at least one photo.',
  too_many_photos: 'A listing has up to 10 photos.',
  photo_invalid: 'That file isn’t a photo that we can read. Choose another.',
  photo_invalid_missing: 'Photo {{number}} is no longer stored. Remove it and add it again.',
  photo_too_large: 'That photo is too large, even after shrinking. Choose another.',
  camera_denied: 'Goreto isn’t allowed to use the camera. Allow it in your phone’s settings.',
  capacity_out_of_range: 'Enter a number from 1 to 500.',
  capacity_below_taken: 'Capacity can’t be below the {{seatsTaken}} already booked.',
  series_too_long: 'A series covers up to a year.',
  departure_exists: 'There is no new date to add. Those dates already have departures.',
  departure_has_guests: 'This date has bookings. Close its sales, or cancel it and refund them.',
  departure_cancelled: 'This departure has been cancelled.',

  target_not_below_price: 'Choose a target below today’s price of {{pricePaisa, money}}.',
  too_many_alerts: 'You have {{limit}} active price alerts. Remove one first.',

  assistant_unavailable: 'Assistant unavailable, try again',
  forecast_unavailable: 'Forecast unavailable',
  trip_too_long: 'A plan covers up to 60 days.',
  budget_too_low:
    'Nothing there costs less than {{minPricePaisa, money}} per person. Raise the budget.',
  question_too_broad:
    'There are too many listings to check for that. Name a place, a kind of trip or a number of days.',
  nothing_to_plan:
    'Nothing on sale there fits those days. Try more days, other interests or another place.',

  transfer_recorded: 'A payout with this reference has already been recorded.',
  nothing_to_pay: 'There is nothing to pay on this booking now.',
  too_many_attempts: 'Too many payments were tried on this booking. Contact Goreto for help.',
  wallet_unavailable: 'The wallet isn’t answering. You weren’t charged. Try again shortly.',
  below_wallet_minimum: 'The wallet can’t take a payment under {{minPaymentPaisa, money}}.',
} satisfies Record<ErrorCode, string> & Record<string, string>;
