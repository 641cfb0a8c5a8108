import { isStay, type Category } from '@goreto/core';

/** A stay's time is its latest check-in, so a morning default would close its sales before dawn. */
export function getDefaultStartTime(category: Category): string {
  return isStay(category) ? '20:00' : '07:00';
}
