import { isStay, type Category } from '../../listings/records';
import { PAISA_PER_RUPEE } from '../../money/formatRupees';
import type { SearchFilters } from '../filters';
import type { Unit } from './meanings';
import type { Quantity } from './readQuantities';

type Length = Pick<SearchFilters, 'minDays' | 'maxDays'>;

const DAYS_PER_UNIT: Partial<Record<Unit, number>> = { day: 1, night: 1, week: 7, month: 30 };
const MAX_DAYS = 365;
const MAX_RUPEES = 10_000_000;

function isYear(value: number): boolean {
  return (value >= 2020 && value < 2050) || (value >= 2077 && value < 2100);
}

function isBudget({ value, unit, bound, from }: Quantity): boolean {
  if (value < 100 || value > MAX_RUPEES || (bound === 'min' && from === undefined)) return false;
  if (unit) return unit === 'rupees';
  // A bare number counts only when it is round, unlike the height in "Kanchenjunga 8586".
  const isRound = value % 50 === 0 || value % 100 === 99;
  return bound !== undefined || (value >= 500 && isRound && !isYear(value));
}

export function findMaxPricePaisa(quantities: Quantity[]): number | undefined {
  const budgets = quantities.filter(isBudget);
  const budget =
    budgets.find(({ unit }) => unit) ?? budgets.find(({ bound }) => bound) ?? budgets[0];
  return budget && Math.round(budget.value * PAISA_PER_RUPEE);
}

/** A stay's length is in nights, and every other listing's is in days. */
function getOffsets(unit: Unit, category: Category | undefined): [min: number, max: number] {
  if (category && isStay(category)) return unit === 'day' ? [-1, 0] : [0, 0];
  if (unit !== 'night') return [0, 0];
  return category ? [1, 1] : [0, 1];
}

export function findLength(
  quantities: Quantity[],
  category: Category | undefined,
): Length | undefined {
  const lengths = quantities.filter(
    ({ unit, value }) => unit && DAYS_PER_UNIT[unit] && value >= 1 && value <= MAX_DAYS,
  );
  const preferredUnit = category && isStay(category) ? 'night' : 'day';
  const length = lengths.find(({ unit }) => unit === preferredUnit) ?? lengths[0];
  if (!length) return undefined;

  const { from, value, unit = 'day', bound } = length;
  const toDays = (count: number, offset: number): number =>
    Math.max(1, Math.round(count * (DAYS_PER_UNIT[unit] ?? 1)) + offset);
  const [minOffset, maxOffset] = getOffsets(unit, category);
  const [minDays, maxDays] = [toDays(from ?? value, minOffset), toDays(value, maxOffset)];
  if (from !== undefined || !bound) return { minDays, maxDays };
  if (bound === 'about') return { minDays: Math.max(1, minDays - 1), maxDays: maxDays + 1 };

  // "At least 5 days but under 10 days" has one bound on each side.
  const opposite = lengths.filter((other) => other.bound === (bound === 'max' ? 'min' : 'max'));
  return { ...findLength(opposite, category), ...(bound === 'max' ? { maxDays } : { minDays }) };
}
