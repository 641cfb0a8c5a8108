// The default metadata checks only the length, and takes a mobile number cut short for a landline.
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { toAsciiDigits } from './normalizeText';

/** Returns E.164, reading a number without a country code as Nepali, or null when invalid. */
export function parsePhone(text: string): string | null {
  const phone = parsePhoneNumberFromString(toAsciiDigits(text), 'NP');
  return phone?.isValid() ? phone.number : null;
}

export function formatPhone(e164: string): string {
  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}
