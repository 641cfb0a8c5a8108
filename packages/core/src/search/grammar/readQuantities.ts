import { findPreviousIndex, isNegated } from './context';
import { isMarker, type Bound, type Token, type Unit } from './meanings';
import { readNumber, type ParsedNumber } from './readNumber';

// quantity = [bound] amount [range amount] [bound]
// amount   = [currency] number ["+"] [unit]  |  "week"  |  "day" category

export interface Quantity {
  /** The lower end of a range. */
  from?: number;
  value: number;
  unit?: Unit;
  bound?: Bound;
}

type Amount = ParsedNumber & Omit<Quantity, 'value'>;

function getUnit(token: Token | undefined): Unit | undefined {
  return token?.kind === 'unit' ? token.value : undefined;
}

function isCurrency(unit: Unit | undefined): boolean {
  return unit === 'rupees' || unit === 'foreignCurrency';
}

/** "A week in Mustang" and "day tour" are lengths. "3,000 a day" is not. */
function readBareUnit(tokens: Token[], index: number): Amount | null {
  const unit = getUnit(tokens[index]);
  const next = tokens[index + 1];
  const isLength =
    unit === 'week' ||
    (unit === 'day' && (next?.kind === 'category' || /^trips?$/.test(next?.text ?? '')));
  if (!isLength) return null;
  const hasHalf = isMarker(next, 'plusHalf');
  return { value: hasHalf ? 1.5 : 1, multiplier: 1, unit, endIndex: index + (hasHalf ? 2 : 1) };
}

function readAmount(tokens: Token[], index: number): Amount | null {
  const currency = isCurrency(getUnit(tokens[index])) ? getUnit(tokens[index]) : undefined;
  const number = readNumber(tokens, currency ? index + 1 : index);
  if (!number) return readBareUnit(tokens, index);

  const isOpenEnded = ['+', 'plus', 'or more'].includes(tokens[number.endIndex]?.text ?? '');
  const unitIndex = isOpenEnded ? number.endIndex + 1 : number.endIndex;
  const nextUnit = getUnit(tokens[unitIndex]);
  // In "for 2 rs 5000" the currency belongs to the next number, and in "rs 3000 room" it is already known.
  const startsNextAmount =
    isCurrency(nextUnit) && number.value < 100 && tokens[unitIndex + 1]?.kind === 'number';
  const unit =
    startsNextAmount || (currency && nextUnit !== 'foreignCurrency') ? undefined : nextUnit;
  return {
    ...number,
    unit: unit ?? currency,
    bound: isOpenEnded ? 'min' : undefined,
    endIndex: unit ? unitIndex + 1 : unitIndex,
  };
}

function readRange(tokens: Token[], index: number): Amount | null {
  const first = readAmount(tokens, index);
  if (!first) return null;
  const connective = tokens[first.endIndex];
  const isConnected =
    isMarker(connective, 'range') ||
    (isMarker(connective, 'and') && isMarker(tokens[index - 1], 'between'));
  const second = isConnected ? readAmount(tokens, first.endIndex + 1) : null;
  if (!second) return first;

  // In "30-50k" the first number shares the second's multiplier.
  const scaledValue = first.value * second.multiplier;
  const from = first.multiplier === 1 && scaledValue < second.value ? scaledValue : first.value;
  const hasOneUnit =
    !first.unit || first.unit === second.unit || (isCurrency(first.unit) && !second.unit);
  return hasOneUnit && from < second.value
    ? { ...second, from, unit: second.unit ?? first.unit }
    : first;
}

function readBound(tokens: Token[], startIndex: number, endIndex: number): Bound | undefined {
  const after = tokens[endIndex];
  if (after?.kind === 'bound' && after.position === 'after') return after.value;

  const beforeIndex = findPreviousIndex(tokens, startIndex);
  const before = tokens[beforeIndex];
  if (before?.kind === 'bound' && before.position !== 'after') {
    if (!isNegated(tokens, beforeIndex)) return before.value;
    return before.value === 'min' ? 'max' : 'min';
  }
  // In "7 days max 50k" the bound belongs to the next quantity.
  return after?.kind === 'bound' && after.position === 'either' && !readAmount(tokens, endIndex + 1)
    ? after.value
    : undefined;
}

function isAltitudeOrDate(
  tokens: Token[],
  startIndex: number,
  { unit, endIndex }: Amount,
): boolean {
  if (isCurrency(unit)) return false;
  const [before, after] = [tokens[startIndex - 1], tokens[endIndex]];
  if (unit) {
    // The slash means "per" in "3000/week", and only separates in "2n/3d".
    const isSeparator = before?.text === '/' && tokens[startIndex]?.kind === 'number';
    return (isMarker(before, 'dateBefore') && !isSeparator) || isMarker(after, 'dateAfter');
  }
  let index = findPreviousIndex(tokens, startIndex);
  while (tokens[index]?.kind === 'bound' || isMarker(tokens[index], 'negation'))
    index = findPreviousIndex(tokens, index);
  return isMarker(tokens[index], 'altitude') || isMarker(after, 'altitude');
}

const HIGHEST_ALTITUDE_M = 8849;

export function readQuantities(tokens: Token[]): Quantity[] {
  const quantities: Quantity[] = [];
  for (let index = 0; index < tokens.length;) {
    const amount = readRange(tokens, index);
    if (amount && (amount.value > HIGHEST_ALTITUDE_M || !isAltitudeOrDate(tokens, index, amount))) {
      quantities.push({
        ...amount,
        bound: amount.bound ?? readBound(tokens, index, amount.endIndex),
      });
    }
    index = amount?.endIndex ?? index + 1;
  }
  return quantities;
}
