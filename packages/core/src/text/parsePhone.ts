import { parsePhoneNumberFromString } from 'libphonenumber-js/core/es6';
// The default metadata checks only the length, and takes a mobile number cut short for a landline.
import metadata from 'libphonenumber-js/max/metadata';
import { toAsciiDigits } from './normalizeText';

/** Returns E.164, reading a number without a country code as Nepali, or null when invalid. */
export function parsePhone(text: string): string | null {
  const phone = parsePhoneNumberFromString(toAsciiDigits(text), 'NP', metadata);
  return phone?.isValid() ? phone.number : null;
}

export function formatPhone(e164: string): string {
  return parsePhoneNumberFromString(e164, metadata)?.formatInternational() ?? e164;
}
