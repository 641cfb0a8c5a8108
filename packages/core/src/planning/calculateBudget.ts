import { sumBy, uniqueBy } from '../collectionUtils';
import { isStay, type InclusionKind } from '../listings/records';
import type { PermitFee, PlanItem } from './records';

export const BUDGET_EXTRAS = ['permits', 'transport', 'gear', 'food'] as const;
export type BudgetExtra = (typeof BUDGET_EXTRAS)[number];

export interface BudgetRequest {
  items: PlanItem[];
  travellers: number;
  days: number;
  /** Food is an amount per day. */
  extras: Record<BudgetExtra, { amountPaisa: number; basis: 'person' | 'group' }>;
}

export interface Budget {
  lines: { name: 'bookings' | BudgetExtra; amountPaisa: number }[];
  /** The days on which no booking includes meals. */
  foodDayCount: number;
  totalPaisa: number;
  perPersonPaisa: number;
}

export function calculateBudget({ items, travellers, days, extras }: BudgetRequest): Budget {
  const cateredDays = items
    .filter(({ inclusionKinds }) => inclusionKinds.includes('meals'))
    .flatMap((item) => Array.from({ length: item.days }, (_, index) => item.dayNo + index));
  const foodDayCount = Math.max(0, days - new Set(cateredDays).size);
  const lines: Budget['lines'] = [
    { name: 'bookings', amountPaisa: sumBy(items, ({ pricePaisa }) => pricePaisa) * travellers },
    ...BUDGET_EXTRAS.map((name) => {
      const { amountPaisa, basis } = extras[name];
      return {
        name,
        amountPaisa:
          amountPaisa *
          (basis === 'person' ? travellers : 1) *
          (name === 'food' ? foodDayCount : 1),
      };
    }),
  ];
  const totalPaisa = sumBy(lines, ({ amountPaisa }) => amountPaisa);
  return { lines, foodDayCount, totalPaisa, perPersonPaisa: Math.round(totalPaisa / travellers) };
}

/** Whether there are treks, tours or activities, and every one of them includes `kind`. */
export function isIncludedInAll(items: PlanItem[], kind: InclusionKind): boolean {
  const trips = items.filter(({ category }) => !isStay(category));
  return trips.length > 0 && trips.every(({ inclusionKinds }) => inclusionKinds.includes(kind));
}

/** The permits of the regions visited, except where a booking there includes them. */
export function listNeededPermits(items: PlanItem[], permitFees: PermitFee[]): PermitFee[] {
  const needed = permitFees.filter(({ region }) => {
    const regionItems = items.filter((item) => item.region === region);
    return (
      regionItems.length > 0 &&
      !regionItems.some(({ inclusionKinds }) => inclusionKinds.includes('permits'))
    );
  });
  return uniqueBy(needed, ({ name }) => name);
}
