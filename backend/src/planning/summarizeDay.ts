import {
  coversDay,
  isStay,
  isTravelDay,
  type Language,
  type PlanItem,
  type RegionId,
} from '@goreto/core';
import { translateText } from '../notices/translateText';
import type { ChosenTrek } from './chooseTrek';

export interface Itinerary {
  items: PlanItem[];
  trek: ChosenTrek | null;
  town: RegionId;
  dayCount: number;
}

/** The facts of one day, in the traveller's language. The model only adds colour to them. */
export function summarizeDay(
  { items, trek, town, dayCount }: Itinerary,
  dayNo: number,
  language: Language,
): string {
  const describe = (key: string, values: object = {}): string =>
    translateText(language, `planDay.${key}`, {
      town: translateText(language, `region.${town}`),
      ...values,
    });

  const routeDay = trek?.listing.route[dayNo - trek.dayNo];
  if (trek && routeDay) {
    const index = dayNo - trek.dayNo;
    if (index === 0)
      return describe(trek.hasDeparture ? 'trekStart' : 'trekStartUnscheduled', routeDay);
    if (index === trek.listing.days - 1) return describe('trekEnd', routeDay);
    return describe(
      trek.listing.route[index - 1]?.place === routeDay.place ? 'trekRest' : 'trekWalk',
      routeDay,
    );
  }
  const outing = items.find((item) => !isStay(item.category) && coversDay(item, dayNo));
  if (outing) return describe(outing.dayNo === dayNo ? 'outing' : 'outingContinues', outing);
  if (isTravelDay(dayNo, dayCount)) return describe(dayNo === 1 ? 'arrive' : 'depart');
  return describe('free');
}
