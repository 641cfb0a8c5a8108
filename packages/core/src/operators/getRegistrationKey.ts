import { splitWords } from '../text/normalizeText';

/** The same for `2617/075`, `2617-075` and `२६१७ / ०७५`. */
export function getRegistrationKey(registrationNo: string): string {
  return splitWords(registrationNo).join('');
}
