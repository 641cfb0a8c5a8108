import type { Category, Difficulty } from '../../listings/records';
import type { RegionId } from '../../places/regions';
import type { Feature } from '../features';

export type Bound = 'max' | 'min' | 'about';

/** `other` counts something that is neither a price nor a length: people, metres, hours, stars. */
export type Unit = 'day' | 'night' | 'week' | 'month' | 'rupees' | 'foreignCurrency' | 'other';

/** What a word or phrase contributes to a search. */
export type Meaning =
  /** A weak word, such as "stay", gives way to any other category. */
  | { kind: 'category'; value: Category; isWeak?: boolean }
  | { kind: 'place'; value: RegionId; routeId?: string }
  | { kind: 'difficulty'; value: Difficulty }
  | { kind: 'feature'; value: Feature }
  | { kind: 'month'; value: number }
  | { kind: 'length'; value: { minDays?: number; maxDays?: number } }
  | { kind: 'number'; value: number; isWord?: boolean }
  | { kind: 'multiplier'; value: number }
  | { kind: 'unit'; value: Unit }
  /** `position` is the side of the quantity on which the phrase stands. */
  | { kind: 'bound'; value: Bound; position: 'before' | 'after' | 'either' }
  | { kind: 'marker'; value: Marker }
  | { kind: 'filler' | 'unknown'; value?: undefined };

export type Marker =
  | 'negation'
  | 'negationAfter'
  | 'range'
  | 'between'
  | 'and'
  | 'article'
  | 'half'
  | 'plusHalf'
  | 'origin'
  | 'originAfter'
  | 'altitude'
  | 'dateBefore'
  | 'dateAfter'
  | 'clauseEnd';

export type Token = Meaning & { text: string };

export function isMarker(token: Token | undefined, marker: Marker): boolean {
  return token?.kind === 'marker' && token.value === marker;
}
